export default {
  tooLong: 'Plan at most one year at a time',
  problems: {
    past: 'That time has passed',
    teamBusy: '{{team}} already plays then',
    teamBusyAt: '{{team}} plays on {{venue}} then',
    venueBusy: '{{venue}} has another game then',
    blockedTime: '{{team}} cannot play then',
    venueClosed: '{{venue}} is closed that day',
    outsideHours: '{{venue}} is not open then',
    reserved: 'Not available: {{title}}',
    notInDivision: '{{division}} does not play here then',
    alreadyPublished: 'These teams now have a published game',
    short: '{{team}} no longer has enough players',
    withdrawn: '{{team}} has withdrawn',
    teamMoved: '{{team}} is now in another division',
    teamGone: 'One of the teams has left the division',
  },
};
