const en = {
  search: "Search by pupil or order",
  state: { open: "To receive", closed: "Finished" },
  openCount: "{{total}} to receive",
  shopNotEnabled:
    "This shop isn't enabled, so families can't choose to drop items off. You can still finish earlier requests.",
  order: "Order {{number}}",
  unitCount_one: "{{count}} unit",
  unitCount_other: "{{count}} units",
  kind: { refund: "Refund", replacement: "Replacement", exchange: "Exchange for size {{variant}}" },
  status: {
    received: "Received",
    refunded: "Refunded",
    exchanged: "Exchanged",
    rejected: "Rejected",
    withdrawn: "Withdrawn",
  },
  held: "Its licence code has been viewed, so an administrator will decide on the refund.",
  disposition: {
    label: "What happens to the item",
    restock: {
      title: "Put it back in stock",
      hint: "For items that can be sold again",
      uniformsOnly: "Only uniforms can be restocked",
      done: "Put back in stock",
    },
    forward: {
      title: "Forward it to the supplier",
      hint: "We'll email {{supplier}}",
      done: "Forwarded to {{supplier}}",
    },
  },
  receive: {
    action: "Received",
    title: "Receive {{number}}",
    submit: "Mark as received",
    outcome: {
      return: "{{total}} goes back to the family's card. There's nothing to pay at the counter.",
      exchange: "{{supplier}} ships the replacement. There's nothing to hand over at the counter.",
    },
    saved: {
      return: "{{number}} received. The refund is on its way.",
      exchange: "{{number}} received. The replacement is ordered.",
    },
  },
  reject: {
    action: "Reject",
    title: "Reject {{number}}",
    reason: "Reason for rejecting",
    hint: "The family will read this.",
    submit: "Reject the request",
    saved: "{{number}} rejected. We've told the family.",
    recorded: "Rejected because: {{reason}}",
  },
  empty: {
    open: {
      title: "Nothing to receive",
      message: "When a family chooses to drop an item off at your shop, it appears here.",
    },
    closed: {
      title: "No finished returns",
      message: "Requests that you receive or reject are kept here.",
    },
    noMatch: {
      title: "No requests found",
      message: "Try the pupil's surname or the order number, or look in the other list.",
    },
  },
};

const es: typeof en = {
  search: "Buscar por alumno o pedido",
  state: { open: "Por recibir", closed: "Terminadas" },
  openCount: "{{total}} por recibir",
  shopNotEnabled:
    "Esta tienda no está activada, así que las familias no pueden elegir entregar aquí. Puedes terminar las solicitudes anteriores.",
  order: "Pedido {{number}}",
  unitCount_one: "{{count}} unidad",
  unitCount_other: "{{count}} unidades",
  kind: {
    refund: "Reembolso",
    replacement: "Sustitución",
    exchange: "Cambio por la talla {{variant}}",
  },
  status: {
    received: "Recibida",
    refunded: "Reembolsada",
    exchanged: "Cambiada",
    rejected: "Rechazada",
    withdrawn: "Retirada",
  },
  held: "Ya se ha visto su código de licencia, así que administración decidirá sobre el reembolso.",
  disposition: {
    label: "Qué se hace con el artículo",
    restock: {
      title: "Reponer en la tienda",
      hint: "Si se puede volver a vender",
      uniformsOnly: "Solo se reponen uniformes",
      done: "Repuesto en la tienda",
    },
    forward: {
      title: "Enviar al proveedor",
      hint: "Avisaremos a {{supplier}}",
      done: "Enviado a {{supplier}}",
    },
  },
  receive: {
    action: "Recibida",
    title: "Recibir {{number}}",
    submit: "Marcar como recibida",
    outcome: {
      return: "Se devuelven {{total}} a la tarjeta de la familia. No hay que pagar nada en tienda.",
      exchange: "{{supplier}} envía el nuevo artículo. No hay que entregar nada en tienda.",
    },
    saved: {
      return: "{{number}} recibida. El reembolso está en camino.",
      exchange: "{{number}} recibida. El nuevo artículo está pedido.",
    },
  },
  reject: {
    action: "Rechazar",
    title: "Rechazar {{number}}",
    reason: "Motivo del rechazo",
    hint: "La familia lo leerá.",
    submit: "Rechazar la solicitud",
    saved: "{{number}} rechazada. Hemos avisado a la familia.",
    recorded: "Motivo del rechazo: {{reason}}",
  },
  empty: {
    open: {
      title: "Nada por recibir",
      message: "Cuando una familia elija entregar un artículo en tu tienda, aparecerá aquí.",
    },
    closed: {
      title: "No hay devoluciones terminadas",
      message: "Aquí se guardan las solicitudes que recibas o rechaces.",
    },
    noMatch: {
      title: "No encontramos solicitudes",
      message: "Prueba con el apellido del alumno o el número de pedido, o mira en la otra lista.",
    },
  },
};

export const staffReturns = { en, es };
