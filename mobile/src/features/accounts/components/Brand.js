import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glow, IconDisc, Pinnie, Row, Stack, Text } from '../../../components';
import { colors, hairline, pinnieColors, radius, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';

const FEATURES = [
  { key: 'leagues', icon: 'whistle', color: 'yellow' },
  { key: 'card', icon: 'trophy', color: 'purple' },
  { key: 'campus', icon: 'dumbbell', color: 'green' },
];

const LogoTile = () => (
  <View>
    <View style={styles.glow}>
      <Glow />
    </View>
    <View style={styles.tile}>
      <Pinnie name="P" color="yellow" size={56} />
    </View>
  </View>
);

const Wordmark = ({ variant }) => (
  <Text variant={variant}>
    Pin
    <Text variant={variant} tone="accent">
      nie
    </Text>
  </Text>
);

/** The logo and tagline. A desktop has room for a summary of the features too. */
const Brand = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  if (!isWide) {
    return (
      <Stack gap="xs" align="center">
        <LogoTile />
        <Wordmark variant="display" />
        <Text tone="muted" align="center">
          {t('accounts.tagline')}
        </Text>
      </Stack>
    );
  }

  return (
    <Stack gap="xxl" grow>
      <Row gap="xl">
        <LogoTile />
        <Wordmark variant="score" />
      </Row>
      <Text variant="title">{t('accounts.tagline')}</Text>
      {FEATURES.map(({ key, icon, color }) => (
        <Row key={key} gap="lg">
          <IconDisc icon={icon} color={pinnieColors[color]} size={44} />
          <Stack gap="none" grow>
            <Text variant="lead">{t(`accounts.features.${key}.title`)}</Text>
            <Text tone="muted">{t(`accounts.features.${key}.body`)}</Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: -56, right: -56, bottom: -56, left: -56, pointerEvents: 'none' },
  tile: {
    ...hairline,
    padding: space.lg,
    paddingHorizontal: space.xl - 2,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
});

export default Brand;
