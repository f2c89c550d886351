export default {
  notConfigured: 'This school does not use single sign-on. Sign in with your email instead.',
  providerFailed: 'We could not complete the sign-in with {{school}}. Try again, or sign in with an emailed code.',
  expired: 'This sign-in has expired. Start again.',
  noAddress: 'Your school did not share a confirmed email address for you',
  wrongDomain: '{{school}} can sign you in only with an address at {{domains}}',
};
