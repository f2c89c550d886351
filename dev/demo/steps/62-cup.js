import { getCupYear } from '@pinnie/rules/groups';
import { DAY_MS } from '@pinnie/rules/time';
import { createAdjustment } from '../../../server/src/features/groups/cupChanges.js';
import { createGroup } from '../../../server/src/features/groups/groups.js';
import { refreshCup } from '../../../server/src/features/groups/refreshCup.js';

const ADJUSTMENTS = [
  { groupName: 'Delta Rho Nu', points: 25, reason: 'Best fan turnout of the term', daysAgo: 9 },
  { groupName: 'Theta Omicron', points: -15, reason: 'Missed the captains’ meeting', daysAgo: 4 },
  { groupName: 'Hawthorne Hall', points: 20, reason: 'Volunteered at the charity 5K', daysAgo: 2 },
];

/** Adds adjustments, a group without teams and a pending affiliation. Settling has already derived the game points. */
export default async function seedCup(campus) {
  const year = getCupYear(campus.now, campus.school.timezone);
  for (const { groupName, daysAgo, ...fields } of ADJUSTMENTS) {
    const groupId = campus.groups.find(({ name }) => name === groupName).id;
    const createdAt = new Date(campus.now - daysAgo * DAY_MS);
    await campus.as(campus.director, ctx => createAdjustment(ctx, { ...fields, groupId, year }), createdAt);
  }

  await campus.as(campus.director, async ctx => {
    const league = campus.leagues.greek;
    await createGroup(ctx, { name: 'Juniper Hall', kind: 'residence', color: 'lime' });
    await ctx.db.updateTable('teams').set({ groupApproved: false }).where('id', '=', league.teams.at(-1).id).execute();
    await refreshCup(ctx, [league.id]);
  });
}
