const en = {
  title: "Licences",
  pending: "Licence pending",
  pendingMessage: "We'll tell you when the code arrives.",
  onHold: "Licence on hold",
  onHoldMessage: "The code is hidden while this book is being returned.",
  show: "Show code",
  showFor: "Show code for {{name}}",
  viewWarning: "Once you see the code, this book can't be returned.",
  copyFor: "Copy code for {{name}}",
  copied: "Code copied",
  openClassroom: "Open in classroom platform",
  empty: {
    title: "No licences yet",
    message: "When you buy a book with a digital licence, its code appears here.",
    action: "See the book list",
  },
};

const es: typeof en = {
  title: "Licencias",
  pending: "Licencia pendiente",
  pendingMessage: "Te avisaremos cuando llegue el código.",
  onHold: "Licencia en pausa",
  onHoldMessage: "El código se oculta mientras se devuelve este libro.",
  show: "Mostrar código",
  showFor: "Mostrar código de {{name}}",
  viewWarning: "Si ves el código, ya no podrás devolver este libro.",
  copyFor: "Copiar código de {{name}}",
  copied: "Código copiado",
  openClassroom: "Abrir en el aula virtual",
  empty: {
    title: "Aún no hay licencias",
    message: "Cuando compres un libro con licencia digital, su código aparecerá aquí.",
    action: "Ver la lista de libros",
  },
};

export const licences = { en, es };
