import { after, choice, day, flag, instant, line, listOf, phrase, record, whole } from '../validation/index.js';

export const LEAGUE_STATUSES = ['draft', 'open', 'active', 'playoffs', 'complete'];
export const PROGRAMS = ['intramural', 'fitness', 'club'];

const divisionSchema = record({ name: line(40).required(), maxTeams: whole(1, 200).required() });

export const newLeagueSchema = record({
  name: line(60).required(),
  sport: line(40).required(),
  season: line(30).required(),
  program: choice(PROGRAMS).default('intramural'),
  status: choice(['draft', 'open']).default('draft'),
  isGroupLeague: flag().default(false),
  regOpens: instant().required(),
  regCloses: after(instant().required(), 'regOpens'),
  firstDate: day().nullable(),
  lastDate: after(day().nullable(), 'firstDate', { orSame: true }),
  minRoster: whole(1, 100).required(),
  maxRoster: whole(1, 100)
    .required()
    .test('roomy', phrase('leagues.rosterLimits'), (value, { parent }) => !(value < parent.minRoster)),
  gameMinutes: whole(5, 600).default(60),
  playersNeeded: whole(1, 100).nullable(),
  divisions: listOf(divisionSchema, 50).min(1).required(),
});
