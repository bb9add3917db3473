const en = {
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "What is saved on this phone for offline use will be erased.",
  licencesHint: "Codes for the digital books",
  settings: "Settings",
  profile: {
    title: "Your details",
    fullName: "Full name",
    phone: "Phone (optional)",
    phoneHint: "Couriers use it when an address has no phone of its own.",
    parentEmailHint: "To change it, contact your school.",
    staffEmailHint: "To change it, ask an administrator.",
    saved: "Details saved",
  },
  password: {
    title: "Change password",
    current: "Current password",
    save: "Save password",
    saved: "Password changed",
    otherDevices: "You'll stay signed in here and be signed out on your other devices.",
  },
  language: {
    title: "Language",
    device: "Same as the phone",
    hint: "Your emails use this language too.",
  },
  mail: {
    title: "Email notifications",
    footnote:
      "Everything still appears under the bell on Home. Emails about your password are always sent.",
    orders: { title: "Orders", subtitle: "Payments, shipping and returns" },
    licences: { title: "Licences", subtitle: "When a code is ready" },
    activities: { title: "Activities", subtitle: "Enrolments and waiting lists" },
  },
};

const es: typeof en = {
  signOut: "Cerrar sesión",
  signOutTitle: "¿Cerrar sesión?",
  signOutMessage: "Se borrará lo guardado en este teléfono para usarlo sin conexión.",
  licencesHint: "Códigos de los libros digitales",
  settings: "Ajustes",
  profile: {
    title: "Tus datos",
    fullName: "Nombre y apellidos",
    phone: "Teléfono (opcional)",
    phoneHint: "El repartidor lo usa si la dirección no tiene otro teléfono.",
    parentEmailHint: "Para cambiarlo, habla con tu colegio.",
    staffEmailHint: "Para cambiarlo, pídeselo a un administrador.",
    saved: "Datos guardados",
  },
  password: {
    title: "Cambiar contraseña",
    current: "Contraseña actual",
    save: "Guardar contraseña",
    saved: "Contraseña cambiada",
    otherDevices: "Tu sesión seguirá abierta aquí y se cerrará en tus otros dispositivos.",
  },
  language: {
    title: "Idioma",
    device: "El del teléfono",
    hint: "Tus correos también usarán este idioma.",
  },
  mail: {
    title: "Avisos por correo",
    footnote:
      "Todo seguirá apareciendo en la campana de Inicio. Los correos sobre tu contraseña se envían siempre.",
    orders: { title: "Pedidos", subtitle: "Pagos, envíos y devoluciones" },
    licences: { title: "Licencias", subtitle: "Cuando un código esté listo" },
    activities: { title: "Actividades", subtitle: "Inscripciones y listas de espera" },
  },
};

export const account = { en, es };
