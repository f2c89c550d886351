import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Tap, Text } from '../../../components';
import { colors, radius, sizes, space } from '../../../theme/theme';
import { openSearch } from './ConsoleShortcuts';

const SearchButton = ({ isCompact }) => {
  const { t } = useTranslation();
  if (isCompact) return <IconButton filled icon="magnify" label={t('common.search')} onPress={openSearch} />;
  return (
    <Tap onPress={openSearch} style={styles.box}>
      <Icon name="magnify" tone="muted" />
      <Text tone="muted" lines={1} grow>
        {t('tonight.search.label')}
      </Text>
      <Text variant="caption" tone="muted">
        Ctrl K
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 310,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
});

export default SearchButton;
