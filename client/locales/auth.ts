const en = {
  tagline: "Books, uniforms and after-school activities for every child, in one place.",
  password: "Password",
  passwordRequired: "Enter your password.",
  signIn: "Sign in",
  sessionExpired: "Your session has ended. Sign in again to carry on where you left off.",
  forgotPassword: "Forgot your password?",
  newPassword: "New password",
  newPasswordHint: "At least 10 characters.",
  passwordTooShort: "Use at least 10 characters.",
  reset: {
    title: "Reset your password",
    instructions:
      "Enter the email that your school has for you. We'll send you a link to choose a new password.",
    send: "Send the link",
    sentTitle: "Check your email",
    sentMessage:
      "We've sent a link to {{email}}. It's valid for 1 hour. If you can't find it, look in your spam folder.",
    resend: "Send it again",
    resent: "We've sent a new link",
    backToSignIn: "Back to sign in",
  },
  link: {
    title: "Set your password",
    instructions: "Choose the password for {{email}}.",
    replacesAccount: "This will sign {{email}} out of this phone.",
    save: "Save and sign in",
    saved: "Password saved",
    invalidTitle: "This link no longer works",
    invalidMessage: "It has expired or was already used.",
    requestNew: "Get a new link",
    backToApp: "Back to the app",
  },
};

const es: typeof en = {
  tagline: "Libros, uniformes y extraescolares de todos tus hijos, en un solo lugar.",
  password: "Contraseña",
  passwordRequired: "Escribe tu contraseña.",
  signIn: "Iniciar sesión",
  sessionExpired: "Tu sesión ha terminado. Vuelve a entrar para seguir donde lo dejaste.",
  forgotPassword: "¿Has olvidado tu contraseña?",
  newPassword: "Contraseña nueva",
  newPasswordHint: "Al menos 10 caracteres.",
  passwordTooShort: "Usa al menos 10 caracteres.",
  reset: {
    title: "Restablecer contraseña",
    instructions:
      "Escribe el correo que diste a tu colegio. Te enviaremos un enlace para elegir una contraseña nueva.",
    send: "Enviar el enlace",
    sentTitle: "Revisa tu correo",
    sentMessage:
      "Hemos enviado un enlace a {{email}}. Caduca en 1 hora. Si no lo ves, mira en el correo no deseado.",
    resend: "Volver a enviarlo",
    resent: "Te hemos enviado otro enlace",
    backToSignIn: "Volver a iniciar sesión",
  },
  link: {
    title: "Crea tu contraseña",
    instructions: "Elige la contraseña de {{email}}.",
    replacesAccount: "Se cerrará la sesión de {{email}} en este teléfono.",
    save: "Guardar y entrar",
    saved: "Contraseña guardada",
    invalidTitle: "Este enlace ya no sirve",
    invalidMessage: "Ha caducado o ya se ha usado.",
    requestNew: "Pedir otro enlace",
    backToApp: "Volver a la app",
  },
};

export const auth = { en, es };
