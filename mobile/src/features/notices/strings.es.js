export default {
  inbox: {
    unread: 'Sin leer',
    unreadCount_one: '1 sin leer',
    unreadCount_other: '{{count}} sin leer',
    markRead: 'Marcar como leído',
    markAllRead: 'Marcar todo como leído',
    preferences: 'Ajustes de alertas',
    empty: 'Aún no hay alertas',
    emptyBody: 'Aquí llegan las cancelaciones, los nuevos horarios, los resultados y las novedades de tu centro.',
    browseLeagues: 'Ver ligas',
  },
  unsubscribe: {
    title: 'Alertas por correo',
    question: '¿Dejar de recibir correos de Pinnie?',
    consequence:
      'El correo es como te llega una cancelación con la app cerrada. Las alertas seguirán llegando a tu bandeja de Pinnie.',
    action: 'Darme de baja',
    incompleteLink: 'Este enlace de baja está incompleto. Ábrelo de nuevo desde el correo.',
    done: 'Te diste de baja',
    doneBody: 'Puedes volver a activar el correo en Ajustes. Los códigos de acceso que pidas seguirán llegando.',
    openApp: 'Abrir Pinnie',
  },
};
