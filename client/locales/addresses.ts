const en = {
  add: "Add an address",
  newTitle: "New address",
  save: "Save address",
  saved: "Address saved",
  line1: "Street and number",
  line2: "Floor and door (optional)",
  postcode: "Postcode",
  postcodeInvalid: "Use 5 digits.",
  city: "Town or city",
  province: "Province",
  recipientName: "Recipient (optional)",
  recipientHint: "Leave it empty to use your own name.",
  phone: "Phone for the courier (optional)",
};

const es: typeof en = {
  add: "Añadir una dirección",
  newTitle: "Nueva dirección",
  save: "Guardar dirección",
  saved: "Dirección guardada",
  line1: "Calle y número",
  line2: "Piso y puerta (opcional)",
  postcode: "Código postal",
  postcodeInvalid: "Usa 5 cifras.",
  city: "Localidad",
  province: "Provincia",
  recipientName: "Destinatario (opcional)",
  recipientHint: "Déjalo vacío para usar tu nombre.",
  phone: "Teléfono para el repartidor (opcional)",
};

export const addresses = { en, es };
