export default {
  unchanged: 'This is the same text as the current version',
  superseded: 'This version of the waiver is no longer current. Open the waiver again.',
  columns: { name: 'Name', email: 'Email', version: 'Version', acceptedAt: 'Accepted' },
  log: {
    published: '{{actor}} published version {{version}} of the waiver',
    required: '{{actor}} made version {{version}} of the waiver required',
    notRequired: '{{actor}} stopped requiring a waiver',
  },
};
