import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { SIDES, isFinished, otherSide, resultFor } from '../games/results.js';

const POINTS = { win: 3, tie: 1, loss: 0 };
const COLUMN = { win: 'wins', tie: 'ties', loss: 'losses' };

function tally(teams, games) {
  const empty = { wins: 0, losses: 0, ties: 0, forfeits: 0, points: 0, pointsFor: 0, pointsAgainst: 0 };
  const rows = new Map(teams.map(({ id, name }) => [id, { teamId: id, name, ...empty, takenFrom: new Map() }]));
  for (const game of games.filter(each => isFinished(each) && !each.isPlayoff)) {
    for (const side of SIDES) {
      const row = rows.get(game[`${side}TeamId`]);
      if (!row) continue;
      const result = resultFor(game, side);
      const rival = game[`${otherSide(side)}TeamId`];
      row[COLUMN[result]] += 1;
      row.points += POINTS[result];
      row.takenFrom.set(rival, (row.takenFrom.get(rival) ?? 0) + POINTS[result]);
      if (game.status === 'final') {
        row.pointsFor += game[`${side}Score`];
        row.pointsAgainst += game[`${otherSide(side)}Score`];
      } else if (result === 'loss') {
        row.forfeits += 1;
      }
    }
  }
  return [...rows.values()];
}

/** Splits rows into groups that are level on a measure, best first. */
const split = (rows, measure) => Object.values(groupBy(rows, measure)).sort((a, b) => measure(b[0]) - measure(a[0]));

function headToHead(level) {
  const rivalsOf = row => level.filter(other => other !== row);
  const taken = (row, rival) => row.takenFrom.get(rival.teamId);
  if (level.every(row => rivalsOf(row).every(rival => taken(row, rival) !== undefined))) {
    return row => sumBy(rivalsOf(row), rival => taken(row, rival));
  }
  const beat = (row, rival) => taken(row, rival) > taken(rival, row);
  return row => rivalsOf(row).every(rival => beat(row, rival)) - rivalsOf(row).every(rival => beat(rival, row));
}

const placeBy = (groups, tiebreak, breakFurther) =>
  groups.flatMap(group => (group.length === 1 ? [{ ...group[0], tiebreak }] : breakFurther(group)));

const byName = level =>
  [...level]
    .sort((a, b) => a.name.localeCompare(b.name, 'en') || a.teamId.localeCompare(b.teamId))
    .map(row => ({ ...row, tiebreak: 'name' }));

const byScored = level =>
  placeBy(
    split(level, row => row.pointsFor),
    'scored',
    byName,
  );

const byDifferential = level =>
  placeBy(
    split(level, row => row.pointsFor - row.pointsAgainst),
    'differential',
    byScored,
  );

function byHeadToHead(level) {
  const groups = split(level, headToHead(level));
  return groups.length > 1 ? placeBy(groups, 'headToHead', byHeadToHead) : byDifferential(level);
}

/** A division's table, in order. `tiebreak` names the step that placed a row, and is null when points alone did. */
export function rankTeams(teams, games) {
  const ordered = placeBy(
    split(tally(teams, games), row => row.points),
    null,
    byHeadToHead,
  );
  return ordered.map(({ takenFrom, ...row }, index) => ({ ...row, rank: index + 1 }));
}
