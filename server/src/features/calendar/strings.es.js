export default {
  titles: {
    cancelled: 'Cancelado: {{title}}',
    postponed: 'Aplazado: {{title}}',
    forfeit: 'Incomparecencia: {{title}}',
  },
};
