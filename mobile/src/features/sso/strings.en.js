export default {
  note: 'Pick your school, then log in on its own page. Pinnie never sees that password.',
  noSchools: 'No school here uses its own sign-in under that name. You can still sign in with your email.',
  useEmail: 'Use my email instead',
  finishing: 'Signing you in',
  failed: 'You are not signed in',
  tryAgain: 'Try again',
  denied: 'The sign-in was cancelled, or your school did not allow it.',
  notStartedHere: 'This sign-in is over, or was not started on this device.',
};
