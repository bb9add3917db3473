const en = {
  description: "The family says",
  kind: { cancel: "Wants to cancel", not_arrived: "Hasn't arrived", faulty: "Faulty item" },
  status: {
    open: "To decide",
    refunded: "Refunded",
    resent: "Sent again",
    declined: "Declined",
    withdrawn: "Withdrawn",
  },
  refund: {
    label: "Refund",
    title: "Refund {{amount}}",
    message: "It goes back to the family's card. An item that isn't delivered yet is cancelled.",
    successMessage: "The refund is on its way",
    inputLabel: "Reply to the family (optional)",
  },
  resend: {
    label: "Send again",
    title: "Send it again",
    message: "The supplier ships it again at no charge to the family.",
    successMessage: "The supplier will send it again",
    inputLabel: "Reply to the family (optional)",
  },
  decline: {
    label: "Decline",
    title: "Decline this report",
    message: "Nothing is refunded or sent. The family reads your reason.",
    successMessage: "Report declined",
    inputLabel: "Reason",
  },
};

const es: typeof en = {
  description: "La familia dice",
  kind: {
    cancel: "Quiere cancelar",
    not_arrived: "No ha llegado",
    faulty: "Artículo defectuoso",
  },
  status: {
    open: "Por decidir",
    refunded: "Reembolsado",
    resent: "Reenviado",
    declined: "Rechazado",
    withdrawn: "Retirado",
  },
  refund: {
    label: "Reembolsar",
    title: "Reembolsar {{amount}}",
    message:
      "Vuelve a la tarjeta de la familia. Si el artículo aún no se ha entregado, se cancela.",
    successMessage: "El reembolso está en camino",
    inputLabel: "Respuesta a la familia (opcional)",
  },
  resend: {
    label: "Reenviar",
    title: "Enviar de nuevo",
    message: "El proveedor lo envía de nuevo, sin coste para la familia.",
    successMessage: "El proveedor lo enviará de nuevo",
    inputLabel: "Respuesta a la familia (opcional)",
  },
  decline: {
    label: "Rechazar",
    title: "Rechazar la incidencia",
    message: "No se reembolsa ni se envía nada. La familia leerá el motivo.",
    successMessage: "Incidencia rechazada",
    inputLabel: "Motivo",
  },
};

export const adminProblems = { en, es };
