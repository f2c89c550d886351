export default {
  addressTaken: 'This address already has an account. Sign in, or reset the password.',
  wrongPassword: 'The email or password is not right',
  wrongCurrentPassword: 'That is not your current password',
  wrongCode: 'That code is wrong or has expired',
  codeSubject: 'Your Pinnie code',
  codeBody:
    'Your Pinnie code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, you can ignore this message.',
};
