import { MAX_BRACKET_TEAMS } from '../playoffs/bracket.js';
import {
  after,
  choice,
  clockTime,
  day,
  decimal,
  flag,
  id,
  instant,
  line,
  listOf,
  paragraph,
  phrase,
  record,
  whole,
} from '../validation/index.js';
import { createEndTimeField } from '../venues/schemas.js';
import { requireUniqueNames } from './uniqueNames.js';

export const LEAGUE_STATUSES = ['draft', 'open', 'active', 'playoffs', 'complete'];
export const PROGRAMS = ['intramural', 'fitness', 'club'];
export const MAX_DIVISIONS = 50;
export const MAX_RULES_LENGTH = 10_000;
export const MAX_COPIED_LEAGUES = 200;

const divisionSchema = record({
  id: id(),
  name: line(40).required(),
  maxTeams: whole(1, 200).required(),
  nights: listOf(whole(0, 6), 7),
  fromTime: clockTime().nullable(),
  toTime: createEndTimeField().nullable(),
});

/** Every field that staff edit. It has no defaults, so that a partial update leaves omitted fields unchanged. */
export const leagueSchema = record({
  name: line(60).required(),
  sport: line(40).required(),
  season: line(30).required(),
  program: choice(PROGRAMS),
  isGroupLeague: flag(),
  regOpens: instant().required(),
  regCloses: after(instant().required(), 'regOpens'),
  rosterDeadline: instant()
    .nullable()
    .test(
      'notBeforeRegCloses',
      phrase('leagues.earlyRosterDeadline'),
      (value, { parent }) => !(Date.parse(value) < Date.parse(parent.regCloses)),
    ),
  firstDate: day().nullable(),
  lastDate: after(day().nullable(), 'firstDate', { orSame: true }),
  minRoster: whole(1, 100).required(),
  maxRoster: whole(1, 100)
    .required()
    .test('atLeastMinRoster', phrase('leagues.rosterLimits'), (value, { parent }) => !(value < parent.minRoster)),
  playersNeeded: whole(1, 100)
    .nullable()
    .test('atMostMaxRoster', phrase('leagues.tooManyStarters'), (value, { parent }) => !(value > parent.maxRoster)),
  gameMinutes: whole(5, 600),
  blockedTimesLimit: whole(0, 20),
  rulesText: paragraph(MAX_RULES_LENGTH),
  playoffTeams: whole(1, MAX_BRACKET_TEAMS).nullable(),
  playoffMinSportsmanship: decimal(1, 5).nullable(),
  playoffMaxForfeits: whole(0, 50).nullable(),
  divisions: requireUniqueNames(listOf(divisionSchema, MAX_DIVISIONS).min(1).required()),
});

const initialStatus = choice(['draft', 'open']).default('draft');

export const newLeagueSchema = leagueSchema.shape({ status: initialStatus });
export const leagueChangeSchema = leagueSchema.partial();

export const leagueCopySchema = record({
  leagueIds: listOf(id(), MAX_COPIED_LEAGUES).min(1).required(),
  season: line(30).required(),
  regOpensDate: day().required(),
  status: initialStatus,
});
