export default {
  hourlyLimit: 'Puedes enviar {{max}} avisos por hora. Inténtalo más tarde.',
  badUnsubscribeLink: 'Este enlace de baja está incompleto. Ábrelo de nuevo desde el correo.',
  mailFooter: 'Enviado por {{school}} a través de Pinnie. Para darte de baja: {{url}}',
  log: {
    sent_one: '{{actor}} envió "{{title}}" a 1 persona',
    sent_other: '{{actor}} envió "{{title}}" a {{count}} personas',
  },
};
