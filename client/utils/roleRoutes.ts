/** Each role has its own stack, so the screens that all roles share have a route in each. */
export const ROLE_ROUTES = {
  parent: { home: "/", profile: "/profile", changePassword: "/change-password" },
  shop: { home: "/staff", profile: "/staff/profile", changePassword: "/staff/change-password" },
  admin: { home: "/admin", profile: "/admin/profile", changePassword: "/admin/change-password" },
} as const;
