export default {
  titles: { cancelled: 'Cancelled: {{title}}', postponed: 'Postponed: {{title}}', forfeit: 'Forfeit: {{title}}' },
};
