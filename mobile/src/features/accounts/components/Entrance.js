import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BackButton, Button, Card, Glow, Pinnie, Row, Screen, Stack, Text } from '../../../components';
import { languageChosen } from '../../../store/deviceSlice';
import { colors, hairline, radius, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import PendingInviteBanner from '../../teams/components/PendingInviteBanner';

const OTHER_LANGUAGE = { en: { code: 'es', name: 'Español' }, es: { code: 'en', name: 'English' } };
const TEAM_SHEET = [
  ['purple', 4],
  ['green', 11],
  ['blue', 30],
  ['pink', 8],
  ['orange', 17],
];

const Brand = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Stack gap="xs" align="center" grow={isWide}>
      <View style={styles.halo}>
        <Glow />
        <View style={styles.tile}>
          <Pinnie name="P" color="yellow" size={56} />
        </View>
      </View>
      <Text variant={isWide ? 'score' : 'display'}>
        Pin
        <Text variant={isWide ? 'score' : 'display'} tone="accent">
          nie
        </Text>
      </Text>
      <Text tone="muted" align="center">
        {t('accounts.tagline')}
      </Text>
      {isWide && (
        <Row gap="md" style={styles.teamSheet}>
          {TEAM_SHEET.map(([color, number]) => (
            <Pinnie key={color} color={color} number={number} size={44} />
          ))}
        </Row>
      )}
    </Stack>
  );
};

/** The frame of the screens before sign-in: the mark, one card with the form, and anything `below` it. */
const Entrance = ({ title, note, below, children }) => {
  const { isWide } = useLayout();
  const dispatch = useDispatch();
  const other = OTHER_LANGUAGE[useTranslation().i18n.language];
  const topBar = (
    <Row style={styles.topBar}>
      <BackButton />
      <Stack grow />
      <Button kind="quiet" icon="translate" label={other.name} onPress={() => dispatch(languageChosen(other.code))} />
    </Row>
  );

  return (
    <Screen title={title} hero={topBar}>
      <Stack gap="xl" style={[styles.page, isWide && styles.widePage]}>
        <Brand />
        <Stack grow={isWide}>
          <PendingInviteBanner />
          <Card gap="lg" style={styles.card}>
            <Stack gap="xs">
              <Text variant="figure" level={1}>
                {title}
              </Text>
              {Boolean(note) && <Text tone="muted">{note}</Text>}
            </Stack>
            {children}
          </Card>
          {below}
        </Stack>
      </Stack>
    </Screen>
  );
};

const styles = StyleSheet.create({
  topBar: { padding: space.sm, paddingBottom: 0, zIndex: 1 },
  page: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  widePage: { maxWidth: 900, flexDirection: 'row', alignItems: 'center', minHeight: 680 },
  halo: { width: 200, height: 200, marginTop: -60, marginBottom: -52, alignItems: 'center', justifyContent: 'center' },
  tile: {
    ...hairline,
    padding: space.lg,
    paddingHorizontal: space.xl - 2,
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  teamSheet: { marginTop: space.xxl },
  card: { padding: space.xl, borderRadius: radius.hero },
});

export default Entrance;
