const en = {
  title: "Cart",
  buttonLabel_one: "Cart, {{count}} item",
  buttonLabel_other: "Cart, {{count}} items",
  withLicence: "With digital licence",
  deliverTo: "Deliver to",
  included: "VAT and delivery included",
  duplicate: {
    title: "Add another copy?",
    message: "Your child would have more than one copy of {{name}}.",
    confirm: "Add anyway",
  },
  empty: {
    title: "Your cart is empty",
    message: "Start with each child's list to see what they need this year.",
  },
};

const es: typeof en = {
  title: "Cesta",
  buttonLabel_one: "Cesta, {{count}} artículo",
  buttonLabel_other: "Cesta, {{count}} artículos",
  withLicence: "Con licencia digital",
  deliverTo: "Entregar en",
  included: "IVA y envío incluidos",
  duplicate: {
    title: "¿Añadir otro ejemplar?",
    message: "Tu hijo o hija tendría más de un ejemplar de {{name}}.",
    confirm: "Añadir igualmente",
  },
  empty: {
    title: "Tu cesta está vacía",
    message: "Empieza por la lista de cada hijo para ver qué necesita este curso.",
  },
};

export const cart = { en, es };
