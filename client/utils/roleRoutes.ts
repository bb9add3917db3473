/** Each role has its own stack, so the screens that all roles share have a route in each. */
export const ROLE_ROUTES = {
  parent: { home: "/", profile: "/profile", changePassword: "/change-password" },
  shop: { home: "/staff", profile: "/staff/profile", changePassword: "/staff/change-password" },
  admin: { home: "/admin", profile: "/admin/profile", changePassword: "/admin/change-password" },
} as const;

const SIGNED_OUT_SEGMENTS = ["sign-in", "forgot-password", "password"];

/** The role whose stack holds appPath. Undefined for "/", a signed-out screen and a full URL. */
export function getRouteRole(appPath: string) {
  const firstSegment = appPath.match(/^\/([^/?#]+)/)?.[1];
  if (!firstSegment || SIGNED_OUT_SEGMENTS.includes(firstSegment)) return undefined;
  if (firstSegment === "admin") return "admin";
  return firstSegment === "staff" ? "shop" : "parent";
}
