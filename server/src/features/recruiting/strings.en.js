export default {
  noInvitation: 'That invitation is no longer open',
  noRequest: 'That request is no longer open',
  notRecruiting: 'This team is not looking for players',
  tooManyInvitations: 'A team can have {{max}} open invitations. Cancel some first.',
  tooManyRequests: 'This team has too many requests waiting. Try another team.',
  captainsOnly: 'Only captains in this league and staff can see its free agents',
  invalidTeamSize: 'Choose a team size from {{min}} to {{max}}',
  previewOutdated: 'Some of these players are no longer free agents. Group them again.',
  teamName: 'Free Agents {{number}}',
  notices: {
    invited: { title: '{{team}} invited you', body: 'Accept to play with them in {{league}}.' },
    declined: { title: '{{name}} declined', body: 'They will not be joining {{team}}.' },
    requested: { title: '{{name}} wants to join', body: 'Accept or decline their request to play for {{team}}.' },
    requestAccepted: { title: 'You are on {{team}}', body: 'Your request was accepted. See you in {{league}}.' },
    requestDeclined: {
      title: '{{team}} could not take you',
      body: 'Ask another team in {{league}}, or list yourself as a free agent.',
    },
    formedCaptain: {
      title: 'You are the captain of {{team}}',
      body: 'Staff formed this team in {{league}} from free agents who share your nights. You can hand over the role.',
    },
  },
  log: {
    formed_one: '{{actor}} formed 1 team from the free agents of {{league}}',
    formed_other: '{{actor}} formed {{count}} teams from the free agents of {{league}}',
  },
};
