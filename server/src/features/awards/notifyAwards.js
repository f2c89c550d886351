import { LANGUAGES } from '@pinnie/rules/accounts';
import groupBy from 'lodash/groupBy.js';
import { translatorFor } from '../../platform/language.js';
import { notify } from '../notices/notify.js';
import { describeAwards } from './describeAwards.js';

/** Sends each player one notice about their unseen awards whose `notifyAt` has passed. */
export async function notifyDueAwards(ctx) {
  const dueAwards = await ctx.db
    .updateTable('awards as a')
    .from('users as u')
    .set({ notifyAt: null })
    .whereRef('u.id', '=', 'a.userId')
    .where('a.schoolId', '=', ctx.schoolId)
    .where('a.notifyAt', '<=', ctx.now)
    .returning(['a.userId', 'a.kind', 'a.code', 'a.seenAt', 'u.language'])
    .execute();

  const describedAwards = [];
  for (const language of LANGUAGES) {
    const unseenAwards = dueAwards.filter(award => !award.seenAt && award.language === language);
    describedAwards.push(await describeAwards({ ...ctx, t: translatorFor(language) }, unseenAwards));
  }
  const awardsByUser = groupBy(describedAwards.flat(), 'userId');

  await notify(ctx, {
    kind: 'award',
    userIds: Object.keys(awardsByUser),
    text: ({ id, t }) => {
      const awards = awardsByUser[id];
      return {
        title: t('awards.noticeTitle', { count: awards.length }),
        body: awards.map(award => award.title).join(' · '),
        link: `/me?tab=${awards.every(award => award.kind === 'achievement') ? 'achievements' : 'trophies'}`,
      };
    },
  });
}
