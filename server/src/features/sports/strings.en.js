export default {
  nameTaken: 'There is already a sport with that name',
  tooMany: 'A school can add at most {{max}} sports',
  statInUse: 'This sport has scored games, so {{stat}} can be renamed but not removed or given other points',
  inUse: '{{league}} plays this sport, so it cannot be deleted',
  log: {
    created: '{{actor}} added the sport {{sport}}',
    updated: '{{actor}} edited the sport {{sport}}',
    deleted: '{{actor}} deleted the sport {{sport}}',
  },
};
