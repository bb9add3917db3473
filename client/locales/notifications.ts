const en = {
  title: "Notifications",
  buttonLabel_one: "Notifications, {{count}} unread",
  buttonLabel_other: "Notifications, {{count}} unread",
  unread: "Unread",
  unreadCount_one: "{{count}} unread",
  unreadCount_other: "{{count}} unread",
  markAllRead: "Mark all as read",
  emptyTitle: "No notifications yet",
  emptyMessage: "News about your orders, licences and activities will appear here.",
};

const es: typeof en = {
  title: "Notificaciones",
  buttonLabel_one: "Notificaciones, {{count}} sin leer",
  buttonLabel_other: "Notificaciones, {{count}} sin leer",
  unread: "Sin leer",
  unreadCount_one: "{{count}} sin leer",
  unreadCount_other: "{{count}} sin leer",
  markAllRead: "Marcar todo como leído",
  emptyTitle: "Aún no hay notificaciones",
  emptyMessage: "Aquí verás las novedades de tus pedidos, licencias y actividades.",
};

export const notifications = { en, es };
