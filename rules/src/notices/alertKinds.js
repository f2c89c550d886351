/**
 * Every kind of notice. `email` ones also go by email to those who opted in, `urgent` ones are sent first and stand
 * out, and `fixed` ones have no switch in Settings.
 */
export const ALERT_KINDS = {
  cancellation: { icon: 'weather-lightning-rainy', email: true, urgent: true, fixed: true },
  change: { icon: 'calendar-sync', email: true, urgent: true, fixed: true },
  announcement: { icon: 'bullhorn', fixed: true },
  account: { icon: 'shield-account', fixed: true },
  waitlist: { icon: 'ticket-confirmation', email: true, fixed: true },
  schedule: { icon: 'calendar-month' },
  reminder: { icon: 'alarm', email: true },
  shortTeam: { icon: 'account-alert', email: true },
  concession: { icon: 'flag-variant', email: true },
  nudge: { icon: 'hand-wave' },
  invite: { icon: 'account-plus' },
  team: { icon: 'account-group' },
  result: { icon: 'scoreboard' },
  vote: { icon: 'star-circle' },
  award: { icon: 'trophy' },
  club: { icon: 'account-multiple-check' },
};

export const ALERT_SWITCHES = Object.keys(ALERT_KINDS).filter(kind => !ALERT_KINDS[kind].fixed);
