export default {
  wrongDomain: 'Joining {{school}} takes an address at {{domains}}',
  proveAddress: 'Confirm your email address with a code first',
  lastAdmin: 'You are the only admin. Name another before you go.',
};
