import { bool, number, text, time } from '../../platform/reply.js';
import { schoolReply } from '../schools/replies.js';

/** A person as other students may see them. A former player has every field null. */
export const playerReply = {
  userId: text,
  displayName: text,
  jerseyNumber: number,
  jerseyColor: text,
  cardPrivate: bool,
};

/** The columns of `playerReply`, from `users` under an alias. */
export const playerColumns = alias => [
  `${alias}.id as userId`,
  ...['displayName', 'jerseyNumber', 'jerseyColor', 'cardPrivate'].map(column => `${alias}.${column}`),
];

export const userReply = {
  id: text,
  authId: text,
  displayName: text,
  email: text,
  emailProved: bool,
  hasPassword: bool,
  schoolId: text,
  school: schoolReply,
  role: text,
  scorekeeperOf: [text],
  pushToken: text,
  emailOptIn: bool,
  language: text,
  mutedAlerts: [text],
  jerseyNumber: number,
  jerseyColor: text,
  cardPrivate: bool,
  createdAt: time,
};

export const sessionReply = { accessToken: text, refreshToken: text, user: userReply };
