import { fold } from '@pinnie/rules/text';
import { useTranslation } from 'react-i18next';
import { IconDisc, Pinnie } from '../../components';
import { CONSOLE_MENU } from '../../navigation/menus';
import { pinnieColors } from '../../theme/theme';
import { useSports } from '../sports/sportsApi';

const ACTIONS = [
  { labelKey: 'closures.title', icon: 'weather-lightning-rainy', path: '/admin/call-off' },
  { labelKey: 'notices.composer.title', icon: 'bullhorn', path: '/admin/notices/new' },
  { labelKey: 'closures.makeUps.title', icon: 'calendar-sync', path: '/admin/make-ups' },
];
const PAGES_OUTSIDE_MENU = [
  { labelKey: 'leagues.newLeague', icon: 'plus', path: '/admin/leagues/new' },
  { labelKey: 'imports.title', icon: 'file-upload-outline', path: '/admin/schedule/import' },
  { labelKey: 'sports.title', icon: 'whistle', path: '/admin/sports' },
  { labelKey: 'waivers.title', icon: 'file-sign', path: '/admin/waiver' },
];
const PAGES = CONSOLE_MENU.flatMap(group => group.items).map(item => ({
  ...item,
  labelKey: `common.menu.${item.key}`,
}));

/** Returns the non-empty `[groupKey, results]` pairs for a search. A result has a `path` and the props of a ListRow. */
export function useResultGroups(query, { players, teams, leagues }) {
  const { t } = useTranslation();
  const sports = useSports();
  const groups = {
    players: players.map(player => ({
      path: `/admin/players/${player.userId}`,
      title: player.displayName,
      subtitle: player.email,
      start: <Pinnie number={player.jerseyNumber} color={player.jerseyColor} />,
    })),
    teams: teams.map(team => ({
      path: `/teams/${team.id}`,
      title: team.name,
      subtitle: `${team.leagueName} · ${team.season}`,
      start: <Pinnie name={team.name} color={team.color} />,
    })),
    leagues: leagues.map(({ id, name, season, sport }) => ({
      path: `/admin/leagues/${id}`,
      title: name,
      subtitle: season,
      start: <IconDisc icon={sports.get(sport).icon} color={pinnieColors[sports.get(sport).color]} size={28} />,
    })),
    pages: (query ? [...ACTIONS, ...PAGES, ...PAGES_OUTSIDE_MENU] : ACTIONS)
      .map(({ labelKey, icon, path }) => ({ path, title: t(labelKey), start: <IconDisc icon={icon} size={28} /> }))
      .filter(page => fold(page.title).includes(fold(query))),
  };
  return Object.entries(groups).filter(([, results]) => results.length > 0);
}
