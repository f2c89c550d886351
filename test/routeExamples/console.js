export default {
  'GET /admin/counts': { allowed: ['otherAdmin'], createRequest: ({ campus }) => ({ sender: campus.admin }) },
};
