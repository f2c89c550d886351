import { fold } from '@pinnie/rules/text';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc, Input, Labeled, List, ListRow, Pinnie, Sheet, Stack, Text } from '../../../components';
import { go } from '../../../navigation';
import { CONSOLE_MENU } from '../../../navigation/menus';
import { useKeys } from '../../../services/useKeys';
import { pinnieColors } from '../../../theme/theme';
import { useAfterDelay } from '../../../utils/useAfterDelay';
import { useSports } from '../../sports/sportsApi';
import { useSearch } from '../tonightApi';

const DEBOUNCE_MS = 150;
const ARROW_OFFSETS = { ArrowDown: 1, ArrowUp: -1 };
const NO_MATCHES = { players: [], teams: [], leagues: [] };

const ACTIONS = [
  { labelKey: 'closures.title', icon: 'weather-lightning-rainy', path: '/admin/call-off' },
  { labelKey: 'notices.composer.title', icon: 'bullhorn', path: '/admin/notices/new' },
  { labelKey: 'closures.makeUps.title', icon: 'calendar-sync', path: '/admin/make-ups' },
];
const PAGES = CONSOLE_MENU.flatMap(group => group.items).map(item => ({
  ...item,
  labelKey: `common.menu.${item.key}`,
}));

function useResultGroups(query, { players, teams, leagues }) {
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
    pages: (query ? [...ACTIONS, ...PAGES] : ACTIONS)
      .map(({ labelKey, icon, path }) => ({ path, title: t(labelKey), start: <IconDisc icon={icon} size={28} /> }))
      .filter(page => fold(page.title).includes(fold(query))),
  };
  return Object.entries(groups).filter(([, results]) => results.length > 0);
}

const SearchSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [activeIndex, setActiveIndex] = useState(0);
  const query = useAfterDelay(text.trim(), DEBOUNCE_MS);
  const search = useSearch(query);
  const groups = useResultGroups(query, (query && search.data) || NO_MATCHES);
  const results = groups.flatMap(([, groupResults]) => groupResults);
  const isCurrent = query === text.trim() && !search.isFetching;

  const openResult = ({ path }) => {
    onClose();
    go(path, { inOwnTab: path.startsWith('/admin') });
  };
  const changeText = nextText => {
    setText(nextText);
    setActiveIndex(0);
  };
  useKeys(event => {
    if (!ARROW_OFFSETS[event.key]) return;
    event.preventDefault();
    setActiveIndex(clamp(activeIndex + ARROW_OFFSETS[event.key], 0, results.length - 1));
  });

  return (
    <Sheet title={t('common.search')} width={600} onClose={onClose}>
      <Input
        autoFocus
        role="searchbox"
        icon="magnify"
        label={t('tonight.search.label')}
        placeholder={t('tonight.search.label')}
        value={text}
        maxLength={60}
        autoCorrect={false}
        autoCapitalize="none"
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={() => isCurrent && results[activeIndex] && openResult(results[activeIndex])}
      />
      <Stack style={styles.results}>
        {search.error && <Text tone="attention">{search.error.message}</Text>}
        {groups.map(([key, groupResults]) => (
          <Labeled key={key} label={t(`tonight.search.${key}`)}>
            <List>
              {groupResults.map(({ path, ...row }) => (
                <ListRow
                  key={path}
                  {...row}
                  highlight={path === results[activeIndex]?.path}
                  onPress={() => openResult({ path })}
                />
              ))}
            </List>
          </Labeled>
        ))}
        {isCurrent && !search.error && !results.length && (
          <Text tone="muted">{t('tonight.search.empty', { query })}</Text>
        )}
      </Stack>
    </Sheet>
  );
};

// A constant minimum height keeps the input in place while the results change.
const styles = StyleSheet.create({ results: { minHeight: 560 } });

export default SearchSheet;
