const en = {
  title: "Cart",
  buttonLabel_one: "Cart, {{count}} item",
  buttonLabel_other: "Cart, {{count}} items",
  withLicence: "With digital licence",
  deliverTo: "Deliver to",
  included: "VAT and delivery included",
  removed: "{{name}} removed",
  full: "A cart holds up to {{count}} different items. Check out before adding more.",
  unitPrice: "{{price}} each",
  problem: {
    pupilUnlinked: "This child is no longer linked to your account",
    unavailable: "No longer available",
    variantUnavailable: "Size {{variant}} is no longer available",
    variantRequired: "This now comes in sizes",
    priceChanged: "The price has changed from {{oldPrice}} to {{newPrice}}",
    duplicate: "Already ordered or owned",
  },
  fix: {
    chooseVariant: "Choose size",
    useOneSize: "Take one size",
    acceptPrice: "Accept",
    keepDuplicate: "Buy anyway",
    raiseQty: "Make it {{minQty}}",
  },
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
  withLicence: "Con licencia",
  deliverTo: "Entregar en",
  included: "IVA y envío incluidos",
  removed: "Has quitado {{name}}",
  full: "En la cesta caben {{count}} artículos distintos. Tramita el pedido antes de añadir más.",
  unitPrice: "{{price}}/ud.",
  problem: {
    pupilUnlinked: "Este alumno ya no está vinculado a tu cuenta",
    unavailable: "Ya no está disponible",
    variantUnavailable: "La talla {{variant}} ya no está disponible",
    variantRequired: "Ahora se vende por tallas",
    priceChanged: "El precio ha pasado de {{oldPrice}} a {{newPrice}}",
    duplicate: "Ya está pedido o ya lo tienes",
  },
  fix: {
    chooseVariant: "Elegir talla",
    useOneSize: "Usar talla única",
    acceptPrice: "Aceptar",
    keepDuplicate: "Comprar otro",
    raiseQty: "Subir a {{minQty}}",
  },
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
