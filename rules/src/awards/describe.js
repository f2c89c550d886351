import { sportName, statName } from '../sports/index.js';

/** The requirement of an achievement as a sentence. `sport` is the definition for `achievement.sport`, if it has one. */
export function describeRequirement({ measure, threshold, stat }, sport, t) {
  const statDefinition = sport?.stats.find(({ key }) => key === stat);
  const requirement = t(`rules.awards.requirements.${measure}`, {
    count: threshold,
    stat: statDefinition ? statName(statDefinition, t) : stat,
  });
  return sport ? t('rules.awards.inSport', { sport: sportName(sport, t), requirement }) : requirement;
}
