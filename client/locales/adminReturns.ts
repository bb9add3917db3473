const en = {
  search: "Number, item or name",
  open: { label: "Open", empty: "No open returns" },
  closed: { label: "Closed", empty: "No closed returns" },
  emptyMessage: "Families ask for returns and exchanges from their orders.",
  needsDecision: "To decide",
  heldMessage: "The book is back, but its licence code was viewed after the request.",
  handler: {
    shop: "Handled by the {{schoolName}} shop",
    supplier: "Handled by {{supplierName}}",
    admin: "Handled by you, at {{schoolName}}",
  },
  outcome: {
    return: "{{amount}} goes back to the family's card.",
    exchange: "The supplier ships the replacement at no charge.",
  },
  approve: {
    label: "Approve",
    title: "Approve this request",
    message: "The family can then send the item back.",
    successMessage: "Request approved",
    inputLabel: "Instructions (optional)",
  },
  reject: {
    label: "Reject",
    title: "Reject this request",
    message: "Nothing is refunded or exchanged. The family reads your reason.",
    successMessage: "Request rejected",
    inputLabel: "Reason",
  },
  receive: {
    label: "Mark received",
    title: "Is the item back?",
    successMessage: "Marked as received",
  },
  refund_held: {
    label: "Refund anyway",
    title: "Refund it although the code was viewed?",
    successMessage: "The refund is on its way",
  },
};

const es: typeof en = {
  search: "Número, artículo o nombre",
  open: { label: "Abiertas", empty: "No hay devoluciones abiertas" },
  closed: { label: "Cerradas", empty: "No hay devoluciones cerradas" },
  emptyMessage: "Las familias piden devoluciones y cambios desde sus pedidos.",
  needsDecision: "Por decidir",
  heldMessage: "El libro ha llegado, pero su código se vio después de la solicitud.",
  handler: {
    shop: "La gestiona la tienda de {{schoolName}}",
    supplier: "La gestiona {{supplierName}}",
    admin: "La gestionas tú, en {{schoolName}}",
  },
  outcome: {
    return: "Se devolverán {{amount}} a la tarjeta de la familia.",
    exchange: "El proveedor enviará el cambio sin coste.",
  },
  approve: {
    label: "Aprobar",
    title: "Aprobar la solicitud",
    message: "La familia ya podrá devolver el artículo.",
    successMessage: "Solicitud aprobada",
    inputLabel: "Instrucciones (opcional)",
  },
  reject: {
    label: "Rechazar",
    title: "Rechazar la solicitud",
    message: "No se reembolsa ni se cambia nada. La familia leerá el motivo.",
    successMessage: "Solicitud rechazada",
    inputLabel: "Motivo",
  },
  receive: {
    label: "Marcar recibido",
    title: "¿Ha llegado el artículo?",
    successMessage: "Marcado como recibido",
  },
  refund_held: {
    label: "Reembolsar igualmente",
    title: "¿Reembolsar aunque se haya visto el código?",
    successMessage: "El reembolso está en camino",
  },
};

export const adminReturns = { en, es };
