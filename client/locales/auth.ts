const en = {
  tagline: "Books, uniforms and after-school activities for every child, in one place.",
  password: "Password",
  passwordRequired: "Enter your password.",
  signIn: "Sign in",
  sessionExpired: "Your session has ended. Sign in again to carry on where you left off.",
};

const es: typeof en = {
  tagline: "Libros, uniformes y extraescolares de todos tus hijos, en un solo lugar.",
  password: "Contraseña",
  passwordRequired: "Escribe tu contraseña.",
  signIn: "Iniciar sesión",
  sessionExpired: "Tu sesión ha terminado. Vuelve a entrar para seguir donde lo dejaste.",
};

export const auth = { en, es };
