import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { BackButton, Button, Card, Row, Screen, Stack, Text } from '../../../components';
import { languageChosen } from '../../../store/deviceSlice';
import { radius, sizes, space } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import PendingInviteBanner from '../../teams/components/PendingInviteBanner';
import Brand from './Brand';

const OTHER_LANGUAGE = { en: { code: 'es', name: 'Español' }, es: { code: 'en', name: 'English' } };
const TOP_BAR_HEIGHT = sizes.touch + space.sm;

/** The frame of the screens before sign-in: the mark, one card with the form, and anything `below` it. */
const Entrance = ({ title, note, below, children }) => {
  const { isWide, height } = useLayout();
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
      <Stack gap="xl" style={[styles.page, isWide && [styles.widePage, { minHeight: height - 2 * TOP_BAR_HEIGHT }]]}>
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
  widePage: { maxWidth: 960, flexDirection: 'row', alignItems: 'center', gap: 2 * space.page },
  card: { padding: space.xl, borderRadius: radius.hero },
});

export default Entrance;
