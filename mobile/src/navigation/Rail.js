import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../api';
import { Badge, Icon, Pinnie, Row, Stack, Tap, Text } from '../components';
import { useConsoleCounts } from '../features/console/consoleApi';
import { useUnreadCount } from '../features/notices/noticesApi';
import { colors, radius, sizes, space, tint } from '../theme/theme';
import { pathOf } from './go';
import { CONSOLE_MENU, PLAYER_MENU, getParentMenuKey } from './menus';

const RailItem = ({ item, label, isActive, count }) => {
  const tone = isActive ? 'accent' : 'muted';
  return (
    <Tap
      to={item.path}
      inOwnTab
      aria-current={isActive ? 'page' : undefined}
      style={[styles.item, isActive && styles.active]}
    >
      <Icon name={item.icon} tone={tone} />
      <Text variant="strong" tone={tone} lines={1} grow>
        {label}
      </Text>
      {count > 0 && <Badge tone="loss" label={count} />}
    </Tap>
  );
};

/** The desktop's navigation: the player's places, or the console's while an admin is in it. */
const Rail = ({ map, state, insets }) => {
  const { t } = useTranslation();
  const me = useMe();
  const [path] = pathOf(state).split('?');
  const tab = state.routes[state.index].name;
  const isConsole = me.role === 'admin' && (tab === 'admin' || path.startsWith('/admin'));
  const counts = { ...useConsoleCounts(isConsole), inbox: useUnreadCount() };

  const isOffered = item => item.key !== 'admin' || map.tabs.some(({ key }) => key === 'admin');
  const menu = (isConsole ? CONSOLE_MENU : PLAYER_MENU).map(group => ({
    ...group,
    items: group.items.filter(isOffered),
  }));
  const onPath = menu.flatMap(group => group.items).find(item => `${path}/`.startsWith(`${item.path}/`));
  const activeKey = onPath?.key ?? (isConsole ? getParentMenuKey(path) : tab);
  const safeArea = { paddingTop: space.md + insets.top, paddingBottom: space.md + insets.bottom };

  return (
    <View role="navigation" aria-label={t('common.menu.main')} style={[styles.rail, safeArea]}>
      <Row gap="md" style={styles.brand}>
        <Pinnie name="P" color="yellow" size={32} />
        <Stack gap="none" grow>
          <Text variant="heading">Pinnie</Text>
          <Text variant="caption" tone="muted" lines={1}>
            {me.school.name}
          </Text>
        </Stack>
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        {menu.map(group => (
          <View key={group.key ?? 'tabs'}>
            {group.key && (
              <Text variant="badge" tone="muted" style={styles.groupTitle}>
                {t(`common.menu.${group.key}`)}
              </Text>
            )}
            {group.items.map(item => (
              <RailItem
                key={item.key}
                item={item}
                label={t(`common.menu.${item.key}`)}
                isActive={item.key === activeKey}
                count={counts[item.key]}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      {isConsole && <RailItem item={map.tabs[0]} label={t('common.menu.backToPlay')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  rail: {
    width: sizes.rail,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.rail,
  },
  brand: { padding: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  groups: { gap: space.md },
  groupTitle: { paddingHorizontal: space.md, paddingVertical: space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderLeftWidth: 3,
    borderColor: colors.clear,
  },
  active: { borderColor: colors.accent, backgroundColor: tint(colors.accent, 0.12) },
});

export default Rail;
