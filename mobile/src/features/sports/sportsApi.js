import { BUILT_IN_SPORTS, sportName, statName, statShortName } from '@pinnie/rules/sports';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

const NOT_YET_KNOWN = { name: '', icon: 'whistle', color: 'white', stats: [] };

/** The school's sports, named in the reader's language: `{ all, get(key) }`. */
export function useSports() {
  const { t } = useTranslation();
  const sports = useSelector(state => state.session.sports) ?? BUILT_IN_SPORTS;
  return useMemo(() => {
    const named = sport => ({
      ...sport,
      isOwn: Boolean(sport.name),
      name: sportName(sport, t),
      stats: sport.stats.map(stat => ({ ...stat, name: statName(stat, t), short: statShortName(stat, t) })),
    });
    const known = new Map();
    const get = key =>
      known.get(key) ??
      known.set(key, named(sports.find(sport => sport.key === key) ?? { ...NOT_YET_KNOWN, key })).get(key);
    return {
      get,
      get all() {
        return sports.map(sport => get(sport.key));
      },
    };
  }, [sports, t]);
}
