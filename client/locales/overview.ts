const en = {
  searchOrders: "Search orders",
  alerts: {
    title: "Alerts",
    seeAll: "See all {{total}} alerts",
    empty: {
      title: "Nothing needs you",
      message: "New alerts appear here, and reach you by email.",
    },
  },
  setup: {
    title: "Get ready for your first order",
    progress: "{{completedCount}} of {{totalCount}} steps done",
    steps: {
      hasSchool: { title: "Add your schools", subtitle: "With their contact details" },
      hasSupplier: { title: "Add a supplier", subtitle: "They get each order by email" },
      hasProduct: { title: "Add a product", subtitle: "Books, supplies and uniforms" },
      hasBookList: { title: "Fill a book list", subtitle: "The books of each year group" },
      hasPupil: {
        title: "Import your families",
        subtitle: "Pupils and parents, from a spreadsheet",
      },
      hasInvitedParent: { title: "Invite the parents", subtitle: "Once the catalogue is ready" },
    },
  },
  sales: {
    title: "Sales, last {{dayCount}} days",
    count_one: "{{total}} sale",
    count_other: "{{total}} sales",
    today: "Today",
    byDay: "Sales by day",
    note: "VAT included, before refunds.",
    split: "Online {{online}}\nCounter {{counter}}",
  },
  books: {
    title: "Pupils with every required book",
    percent: "{{percent}}%",
    noList: "No pupils with a list yet",
  },
  shortcuts: { orders: "Orders", returns: "Returns", export: "Accounting" },
  export: {
    title: "Accounting export",
    contents: "An Excel workbook",
    description:
      "One row for each item sold or refunded, online or at a school shop, with its net amount and VAT.",
    period: "Period",
    from: "First day",
    to: "Last day",
    reversed: "The last day can't be before the first.",
    submit: "Export and share",
    fileName: "Sales {{from}} {{to}}",
    presets: {
      thisMonth: "This month",
      lastMonth: "Last month",
      lastQuarter: "Last quarter",
      thisYear: "This year",
    },
  },
};

const es: typeof en = {
  searchOrders: "Buscar pedidos",
  alerts: {
    title: "Alertas",
    seeAll: "Ver las {{total}} alertas",
    empty: {
      title: "No hay nada pendiente",
      message: "Las alertas nuevas aparecen aquí y te llegan por correo.",
    },
  },
  setup: {
    title: "Prepárate para el primer pedido",
    progress: "{{completedCount}} de {{totalCount}} pasos hechos",
    steps: {
      hasSchool: { title: "Añade tus colegios", subtitle: "Con sus datos de contacto" },
      hasSupplier: { title: "Añade un proveedor", subtitle: "Recibe cada pedido por correo" },
      hasProduct: { title: "Añade un producto", subtitle: "Libros, material y uniformes" },
      hasBookList: {
        title: "Completa una lista de libros",
        subtitle: "Los libros de cada nivel",
      },
      hasPupil: { title: "Importa las familias", subtitle: "Desde una hoja de cálculo" },
      hasInvitedParent: {
        title: "Invita a las familias",
        subtitle: "Cuando el catálogo esté listo",
      },
    },
  },
  sales: {
    title: "Ventas, últimos {{dayCount}} días",
    count_one: "{{total}} venta",
    count_other: "{{total}} ventas",
    today: "Hoy",
    byDay: "Ventas por día",
    note: "IVA incluido, sin descontar reembolsos.",
    split: "En línea {{online}}\nMostrador {{counter}}",
  },
  books: {
    title: "Alumnos con todos los libros obligatorios",
    percent: "{{percent}}\u00a0%",
    noList: "Aún sin alumnos con lista",
  },
  shortcuts: { orders: "Pedidos", returns: "Devoluciones", export: "Contabilidad" },
  export: {
    title: "Exportación contable",
    contents: "Un libro de Excel",
    description:
      "Una fila por artículo vendido o reembolsado, en línea o en la tienda del colegio, con su base imponible y su IVA.",
    period: "Periodo",
    from: "Primer día",
    to: "Último día",
    reversed: "El último día no puede ser anterior al primero.",
    submit: "Exportar y compartir",
    fileName: "Ventas {{from}} {{to}}",
    presets: {
      thisMonth: "Este mes",
      lastMonth: "Mes pasado",
      lastQuarter: "Trimestre pasado",
      thisYear: "Este año",
    },
  },
};

export const overview = { en, es };
