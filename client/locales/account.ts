const en = {
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "What is saved on this phone for offline use will be erased.",
};

const es: typeof en = {
  signOut: "Cerrar sesión",
  signOutTitle: "¿Cerrar sesión?",
  signOutMessage: "Se borrará lo guardado en este teléfono para usarlo sin conexión.",
};

export const account = { en, es };
