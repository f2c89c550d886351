export default {
  passwordTooLong: 'Use a shorter password, of about 70 characters at most',
  chooseEmail: 'Choose yes or no',
  formerPlayer: 'Former player',
};
