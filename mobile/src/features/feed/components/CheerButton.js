import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Tap, Text, WaitingBadge } from '../../../components';
import { colors, radius, sizes, space, tint } from '../../../theme/theme';
import { useCheer } from '../feedApi';

const CheerButton = ({ event }) => {
  const { t } = useTranslation();
  const { isCheered, cheerCount, toggleCheer, record } = useCheer(event);
  const tone = isCheered ? 'accent' : 'muted';
  return (
    <Stack gap="xs" align="center">
      <Tap
        role="checkbox"
        aria-checked={isCheered}
        label={t('feed.cheer', { count: cheerCount })}
        onPress={toggleCheer}
        style={[styles.button, isCheered && styles.cheered]}
      >
        <Icon name="hand-clap" tone={tone} />
        {cheerCount > 0 && (
          <Text variant="label" tone={tone}>
            {cheerCount}
          </Text>
        )}
      </Tap>
      <WaitingBadge record={record} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  cheered: { borderColor: colors.accent, backgroundColor: tint(colors.accent) },
});

export default CheerButton;
