const en = {
  genericTitle: "Book list",
  title: "{{name}}'s list",
  optional: "Optional",
  withLicence: "with licence",
  licenceReady: "Licence ready",
  alreadyHave: "Already have",
  alreadyHaveBook: "Already have {{name}}",
  addAnother: "Add a copy",
  addPending_one: "Add {{count}} pending book · {{total}}",
  addPending_other: "Add {{count}} pending books · {{total}}",
  viewCart: "View cart · {{total}}",
  orderedItems: {
    title: "Supplies and uniforms",
    otherBooks: "Other books",
    qty: "Quantity {{qty}}",
    none: "Nothing ordered yet this school year",
    browse: "Shop supplies and uniforms",
  },
  status: {
    pending: "Pending",
    inCart: "In cart",
    ordered: "Ordered",
    owned: "Owned elsewhere",
  },
  empty: {
    title: "No book list yet",
    message: "The books will appear here as soon as the school publishes this year's list.",
  },
};

const es: typeof en = {
  genericTitle: "Lista de libros",
  title: "Lista de {{name}}",
  optional: "Opcionales",
  withLicence: "con licencia",
  licenceReady: "Licencia lista",
  alreadyHave: "Ya lo tengo",
  alreadyHaveBook: "Ya tengo {{name}}",
  addAnother: "Añadir otro",
  addPending_one: "Añadir {{count}} pendiente · {{total}}",
  addPending_other: "Añadir {{count}} pendientes · {{total}}",
  viewCart: "Ver la cesta · {{total}}",
  orderedItems: {
    title: "Material y uniformes",
    otherBooks: "Otros libros",
    qty: "Cantidad: {{qty}}",
    none: "Aún no hay nada pedido este curso",
    browse: "Comprar material y uniformes",
  },
  status: {
    pending: "Pendiente",
    inCart: "En la cesta",
    ordered: "Pedido",
    owned: "Ya lo tienes",
  },
  empty: {
    title: "Aún no hay lista de libros",
    message: "Los libros aparecerán aquí en cuanto el colegio publique la lista de este curso.",
  },
};

export const bookList = { en, es };
