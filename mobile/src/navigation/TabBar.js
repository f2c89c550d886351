import { findFocusedRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '../components';
import { colors, maxFontScale, radius, space } from '../theme/theme';
import { go } from './go';

const TabBar = ({ map, state, navigation, insets }) => {
  const { t } = useTranslation();
  const focused = findFocusedRoute(state);
  if (map.screens.find(({ name }) => name === focused.name)?.fullScreen) return null;

  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" aria-label={t('common.menu.main')} style={[styles.bar, safeArea]}>
      {map.tabs.map(({ key, icon, path }) => {
        const isActive = state.routes[state.index].name === key;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Tap
            key={key}
            role="link"
            aria-current={isActive ? 'page' : undefined}
            accessibilityState={{ selected: isActive }}
            onPress={() => (isActive ? go(path) : navigation.navigate(key))}
            style={styles.tab}
          >
            <View style={[styles.dash, isActive && styles.activeDash]} />
            <Icon name={icon} size={24} tone={tone} />
            <Text variant="label" tone={tone} lines={1} maxFontSizeMultiplier={maxFontScale.compact}>
              {t(`common.menu.${key}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: space.sm },
  dash: { width: 20, height: 3, marginBottom: 6, borderRadius: radius.pill },
  activeDash: { backgroundColor: colors.accent },
});

export default TabBar;
