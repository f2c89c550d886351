export default {
  hourlyLimit: 'You can send {{max}} notices an hour. Try again later.',
  badUnsubscribeLink: 'This unsubscribe link is not complete. Open it again from the email.',
  mailFooter: 'Sent by {{school}} through Pinnie. To unsubscribe: {{url}}',
  log: {
    sent_one: '{{actor}} sent "{{title}}" to 1 person',
    sent_other: '{{actor}} sent "{{title}}" to {{count}} people',
  },
};
