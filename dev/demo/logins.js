export const DEMO_PASSWORD = 'pinnie-demo';

const login = (key, displayName, jerseyNumber, jerseyColor, description) => ({
  key,
  email: `${key}@larkfield.example`,
  displayName,
  jerseyNumber,
  jerseyColor,
  description,
});

export const LOGINS = [
  login('director', 'Dana Castellanos', 1, 'white', 'Admin: the recreation director'),
  login('maya', 'Maya Okafor', 23, 'yellow', 'Captain, with seasons of history'),
  login('theo', 'Theo Lindqvist', 4, 'blue', 'Player on her teams'),
  login('sam', 'Sam Adeyemi', 12, 'green', 'Student who keeps score'),
  login('riley', 'Riley Novak', 9, 'pink', 'New student, on no team'),
];
