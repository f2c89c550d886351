export default {
  hourlyLimit: 'You can send {{max}} notices an hour. Try again later.',
  nothingToRetry: 'This notice has no failed sends to retry',
  tooManyTemplates: 'A school can keep {{max}} templates. Delete one first.',
  badUnsubscribeLink: 'This unsubscribe link is not complete. Open it again from the email.',
  mailFooter: 'Sent by {{school}} through Pinnie. To unsubscribe: {{url}}',
  log: {
    sent_one: '{{actor}} sent "{{title}}" to 1 person',
    sent_other: '{{actor}} sent "{{title}}" to {{count}} people',
    retried_one: '{{actor}} sent a notice again to 1 person who missed it',
    retried_other: '{{actor}} sent a notice again to {{count}} people who missed it',
    templateSaved: '{{actor}} saved the notice template "{{title}}"',
    templateDeleted: '{{actor}} deleted the notice template "{{title}}"',
  },
};
