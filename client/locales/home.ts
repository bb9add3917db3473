const en = {
  greeting: "Hello, {{name}}",
  onItsWay: "The order for {{names}} is on its way",
  noRequiredBooks: "No required books yet",
  progress_one: "{{completedCount}} of {{count}} required item",
  progress_other: "{{completedCount}} of {{count}} required items",
  outstanding_one: "{{count}} outstanding",
  outstanding_other: "{{count}} outstanding",
  ready: "Ready for school",
  empty: {
    title: "No children linked yet",
    message: "Contact your school and ask them to link your children to this email:\n{{email}}",
    school: "Your school",
    call: "Call {{name}}",
    email: "Email {{name}}",
    noContact: "Ask at the school office of {{name}}.",
  },
};

const es: typeof en = {
  greeting: "Hola, {{name}}",
  onItsWay: "El pedido de {{names}} está en camino",
  noRequiredBooks: "Aún no hay libros obligatorios",
  progress_one: "{{completedCount}} de {{count}} obligatorio",
  progress_other: "{{completedCount}} de {{count}} obligatorios",
  outstanding_one: "{{count}} pendiente",
  outstanding_other: "{{count}} pendientes",
  ready: "Todo listo",
  empty: {
    title: "Aún no hay hijos vinculados",
    message: "Pide a tu colegio que vincule a tus hijos con este correo:\n{{email}}",
    school: "Tu colegio",
    call: "Llamar a {{name}}",
    email: "Escribir a {{name}}",
    noContact: "Pregunta en la secretaría de {{name}}.",
  },
};

export const home = { en, es };
