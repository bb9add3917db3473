const en = {
  number: "Order {{number}}",
  filter: "Filter by status",
  tracking: "Tracking",
  copyTracking: "Copy tracking number",
  deliveryAndPayment: "Delivery and payment",
  status: {
    pending_payment: "Awaiting payment",
    paid: "Paid",
    sent_to_supplier: "Sent to supplier",
    shipped: "Shipped",
    delivered: "Delivered",
    cancelled: "Cancelled",
  },
  headline: {
    pending_payment: "Not paid yet",
    paid: "Confirmed",
    sent_to_supplier: "Being prepared",
    shipped: "On its way",
    delivered: "It's arrived",
    cancelled: "Won't be shipped",
  },
  empty: {
    title: "No orders yet",
    message: "When you buy something, you can follow it here.",
  },
  noMatch: {
    title: "No orders here",
    message: "None of your orders has this status.",
    action: "Show all orders",
  },
};

const es: typeof en = {
  number: "Pedido {{number}}",
  filter: "Filtrar por estado",
  tracking: "Seguimiento",
  copyTracking: "Copiar el número de seguimiento",
  deliveryAndPayment: "Entrega y pago",
  status: {
    pending_payment: "Pago pendiente",
    paid: "Pagado",
    sent_to_supplier: "Con el proveedor",
    shipped: "Enviado",
    delivered: "Entregado",
    cancelled: "Cancelado",
  },
  headline: {
    pending_payment: "Sin pagar",
    paid: "Confirmado",
    sent_to_supplier: "En preparación",
    shipped: "En camino",
    delivered: "Ya ha llegado",
    cancelled: "No se enviará",
  },
  empty: {
    title: "Aún no hay pedidos",
    message: "Cuando compres algo, podrás seguirlo desde aquí.",
  },
  noMatch: {
    title: "No hay pedidos aquí",
    message: "Ninguno de tus pedidos tiene este estado.",
    action: "Ver todos los pedidos",
  },
};

export const orders = { en, es };
