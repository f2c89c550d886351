export default {
  full: 'Team is full',
  alreadyInLeague: 'You are already on a team in this league',
  registrationClosed: 'Registration is closed',
  divisionFull: 'Division is full',
  nameTaken: 'Another team in this league has that name',
  needsGroup: 'Teams in this league play for a group. Choose yours.',
  unknownCode: 'No team has that code',
  wasRemoved: 'You were removed from this team. Ask the captain for a new invitation.',
  withdrawn: 'This team has withdrawn',
};
