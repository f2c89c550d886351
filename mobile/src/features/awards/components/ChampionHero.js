import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../../api';
import { Badge, Button, Card, Glow, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { radius } from '../../../theme/theme';
import AwardPoster from '../../sharing/components/AwardPoster';
import ShareButton from '../../sharing/components/ShareButton';
import Trophy from './Trophy';

const ChampionHero = ({ champion }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const holderName = champion.roster.some(player => player.userId === me.id) ? me.displayName : null;
  const caption = [champion.groupName, format.fullDate(champion.earnedAt)].filter(Boolean).join(' · ');
  const award = { ...champion, kind: 'trophy', tier: 'gold' };
  return (
    <Card highlight style={styles.hero}>
      <View style={styles.display}>
        <Glow opacity={0.3} />
        <Trophy sport={champion.sport} size={168} />
      </View>
      <Badge icon="crown" label={t('sharing.eyebrows.trophy')} />
      <Stack gap="none" align="center">
        <Text variant="display" level={2} align="center">
          {champion.teamName}
        </Text>
        <Text tone="muted" align="center">
          {caption}
        </Text>
      </Stack>
      <Row wrap style={styles.actions}>
        <Button kind="secondary" label={t('awards.seeTeam')} to={`/teams/${champion.teamId}`} />
        <ShareButton
          kind="primary"
          label={t('sharing.shareTrophy')}
          title={champion.teamName}
          renderPoster={ref => <AwardPoster ref={ref} award={award} holderName={holderName} caption={caption} />}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: 0, borderRadius: radius.hero },
  display: { alignSelf: 'stretch', height: 208, alignItems: 'center', justifyContent: 'center' },
  actions: { justifyContent: 'center' },
});

export default ChampionHero;
