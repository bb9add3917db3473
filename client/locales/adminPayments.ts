const en = {
  title: "Payment",
  reference: "Bank reference",
  copyReference: "Copy the bank reference",
  review: "Review",
  isPending: "The bank hasn't confirmed this payment.",
  hasUnresolvedRefund: "A refund needs checking.",
  refundCount_one: "{{count}} refund",
  refundCount_other: "{{count}} refunds",
  pendingHelp:
    "The family may still be paying. Ask the bank first; if it doesn't answer, look up the reference in its portal.",
  requery: "Ask the bank again",
  requeried: "Checked with the bank",
  status: {
    pending: "Not confirmed",
    approved: "Paid",
    declined: "Declined",
    cancelled: "Cancelled",
    expired: "Expired",
  },
  markPaid: {
    label: "Mark paid",
    title: "Did the bank charge {{amount}}?",
    message:
      "Only do this if you see the charge in the bank's portal. The order then goes to its suppliers.",
    successMessage: "Marked as paid",
  },
  markNotPaid: {
    label: "Mark not paid",
    title: "Mark as not paid?",
    message: "The order is deleted. If the bank approves the payment later, it is refunded.",
    successMessage: "Marked as not paid",
  },
  refund: {
    title: "Refunds",
    latePayment: "Paid after it was closed",
    status: {
      queued: "Queued",
      submitting: "Sent to the bank",
      unknown: "Not confirmed",
      refused: "Refused",
      refunded: "Refunded",
    },
    help: {
      refused:
        "The bank refused it with code {{refusalCode}}. Try again, or refund it in the bank's portal and mark it here.",
      unknown:
        "The bank hasn't said whether it was made. Look it up in the bank's portal, or try again.",
    },
    retry: {
      label: "Try again",
      title: "Try refunding {{amount}} again?",
      message: "If you've already refunded it another way, mark it refunded instead.",
      successMessage: "Trying the refund again",
    },
    markRefunded: {
      label: "Mark refunded",
      title: "Does the family have their {{amount}}?",
      message: "This moves no money. We tell the family that it's refunded.",
      successMessage: "Marked as refunded",
    },
  },
  history: {
    started: "Payment started",
    requery: "Asked the bank again",
    mark_paid: "Marked as paid",
    mark_not_paid: "Marked as not paid",
    mark_refunded: "Refund marked as made",
    retry_refund: "Refund tried again",
  },
};

const es: typeof en = {
  title: "Pago",
  reference: "Referencia",
  copyReference: "Copiar la referencia",
  review: "Revisar",
  isPending: "El banco no ha confirmado este pago.",
  hasUnresolvedRefund: "Hay que revisar un reembolso.",
  refundCount_one: "{{count}} reembolso",
  refundCount_other: "{{count}} reembolsos",
  pendingHelp:
    "Puede que la familia aún esté pagando. Consulta primero al banco; si no responde, busca la referencia en su portal.",
  requery: "Consultar de nuevo al banco",
  requeried: "Consultado con el banco",
  status: {
    pending: "Sin confirmar",
    approved: "Pagado",
    declined: "Denegado",
    cancelled: "Cancelado",
    expired: "Caducado",
  },
  markPaid: {
    label: "Marcar pagado",
    title: "¿Ha cobrado el banco {{amount}}?",
    message:
      "Hazlo solo si ves el cobro en el portal del banco. El pedido pasará a sus proveedores.",
    successMessage: "Marcado como pagado",
  },
  markNotPaid: {
    label: "Marcar no pagado",
    title: "¿Marcar como no pagado?",
    message: "El pedido se elimina. Si el banco aprueba el pago más tarde, se reembolsa.",
    successMessage: "Marcado como no pagado",
  },
  refund: {
    title: "Reembolsos",
    latePayment: "Pagado después de cerrarse",
    status: {
      queued: "En cola",
      submitting: "Enviado al banco",
      unknown: "Sin confirmar",
      refused: "Denegado",
      refunded: "Reembolsado",
    },
    help: {
      refused:
        "El banco lo ha denegado con el código {{refusalCode}}. Reinténtalo, o reembólsalo en el portal del banco y márcalo aquí.",
      unknown: "El banco no ha dicho si se ha hecho. Búscalo en su portal o reinténtalo.",
    },
    retry: {
      label: "Reintentar",
      title: "¿Reintentar el reembolso de {{amount}}?",
      message: "Si ya lo has reembolsado por otra vía, márcalo como reembolsado.",
      successMessage: "Reintentando el reembolso",
    },
    markRefunded: {
      label: "Marcar reembolsado",
      title: "¿Ha recibido la familia {{amount}}?",
      message: "Esto no mueve dinero. Avisaremos a la familia de que está reembolsado.",
      successMessage: "Marcado como reembolsado",
    },
  },
  history: {
    started: "Pago iniciado",
    requery: "Nueva consulta al banco",
    mark_paid: "Marcado como pagado",
    mark_not_paid: "Marcado como no pagado",
    mark_refunded: "Reembolso marcado como hecho",
    retry_refund: "Reembolso reintentado",
  },
};

export const adminPayments = { en, es };
