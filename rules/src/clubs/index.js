import { PINNIE_COLORS } from '../teams/index.js';
import { choice, instant, line, paragraph, record, whole } from '../validation/index.js';

/** The states of a user who is in the club, as opposed to `requested`. */
export const MEMBER_STATES = ['member', 'officer'];
export const MAX_UPCOMING_EVENTS = 50;

export const clubSchema = record({
  name: line(60).required(),
  description: paragraph(500).default(''),
  color: choice(PINNIE_COLORS).default('yellow'),
});

export const clubMemberSchema = record({ state: choice(['member', 'officer']).required() });

export const clubEventSchema = record({
  title: line(60).required(),
  startsAt: instant().required(),
  minutes: whole(5, 1440).default(90),
  venue: line(80).default(''),
});
