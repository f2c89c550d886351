export default {
  hourlyLimit: 'Puedes enviar {{max}} avisos por hora. Inténtalo más tarde.',
  nothingToRetry: 'Este aviso no tiene envíos fallidos que reintentar',
  tooManyTemplates: 'Una escuela puede guardar {{max}} plantillas. Elimina una primero.',
  badUnsubscribeLink: 'Este enlace de baja está incompleto. Ábrelo de nuevo desde el correo.',
  mailFooter: 'Enviado por {{school}} a través de Pinnie. Para darte de baja: {{url}}',
  log: {
    sent_one: '{{actor}} envió "{{title}}" a 1 persona',
    sent_other: '{{actor}} envió "{{title}}" a {{count}} personas',
    retried_one: '{{actor}} reenvió un aviso a 1 persona que no lo recibió',
    retried_other: '{{actor}} reenvió un aviso a {{count}} personas que no lo recibieron',
    templateSaved: '{{actor}} guardó la plantilla de aviso "{{title}}"',
    templateDeleted: '{{actor}} eliminó la plantilla de aviso "{{title}}"',
  },
};
