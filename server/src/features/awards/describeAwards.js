import { HONORS } from '@pinnie/rules/awards';
import keyBy from 'lodash/keyBy.js';
import { loadTranslatedAchievements } from './catalog.js';

function describeAward({ kind, code }, achievementsByCode, t) {
  if (kind === 'trophy') return { title: t('awards.trophy'), description: '', icon: 'trophy', tier: 'gold' };
  if (kind === 'honor') return { title: t(`rules.awards.honors.${code}`), description: '', ...HONORS[code] };
  const { title, description, requirement, icon, tier, isSecret } = achievementsByCode[code] ?? {};
  return { title, description: description || requirement, icon, tier, isSecret };
}

/** Adds `title`, `description`, `icon` and `tier`, in the language of `ctx`, to rows that have `kind` and `code`. */
export async function describeAwards(ctx, awards) {
  const hasAchievement = awards.some(award => award.kind === 'achievement');
  const achievementsByCode = hasAchievement ? keyBy(await loadTranslatedAchievements(ctx), 'code') : {};
  return awards.map(award => ({ ...award, ...describeAward(award, achievementsByCode, ctx.t) }));
}
