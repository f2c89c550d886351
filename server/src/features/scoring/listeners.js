const publishClearanceChange = ctx => ctx.changed('clearance');

export default { memberJoined: publishClearanceChange, memberLeft: publishClearanceChange };
