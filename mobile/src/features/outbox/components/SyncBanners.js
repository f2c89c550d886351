import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsOffline, useMe } from '../../../api/me';
import Banner from '../../../components/Banner';
import Icon from '../../../components/Icon';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useIsShown } from '../../../navigation/ShownContext';
import { colors, radius, sizes, space, tint } from '../../../theme/theme';
import ConflictBanner from './ConflictBanner';

const OfflineStrip = ({ waiting, to }) => {
  const { t } = useTranslation();
  const Strip = to ? Tap : View;
  return (
    <Strip {...(to && { to })} style={styles.strip}>
      <Icon name="cloud-off-outline" tone="attention" size={16} />
      <Text role="status" variant="label" tone="attention" grow>
        {t('outbox.offline')}
      </Text>
      {waiting > 0 && (
        <Text variant="label" tone="attention">
          {t('outbox.waitingCount', { count: waiting })}
        </Text>
      )}
    </Strip>
  );
};

/** What every screen says about the connection, stuck writes and conflicting scores. */
const SyncBanners = () => {
  const { t } = useTranslation();
  const [me, isOffline, isShown] = [useMe(), useIsOffline(), useIsShown()];
  const isOutbox = useRoute().name === 'Outbox';
  const entries = useSelector(state => state.outbox.entries);
  const conflicts = useSelector(state => state.conflicts.byGame);
  if (!isShown || !me) return null;

  const stuck = entries.filter(entry => entry.state !== 'waiting');
  return (
    <>
      {isOffline && (
        <OfflineStrip waiting={entries.length - stuck.length} to={entries.length > 0 && !isOutbox && '/outbox'} />
      )}
      {stuck.length > 0 && !isOutbox && (
        <Banner
          tone="loss"
          to="/outbox"
          title={t('outbox.stuck', { count: stuck.length })}
          body={stuck[0].error?.message ?? t('outbox.stale')}
        />
      )}
      {Object.values(conflicts).map(game => (
        <ConflictBanner key={game.id} game={game} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: tint(colors.attention),
  },
});

export default SyncBanners;
