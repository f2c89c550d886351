import { isRegistrationOpen } from '@pinnie/rules/leagues';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, ProgressBar, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { countVacancies, describePlayingDates, describeRegistration, describeSize } from '../descriptions';
import LeagueStatusBadge from './LeagueStatusBadge';
import SportBackdrop from './SportBackdrop';

const LeagueCard = ({ league, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const capacity = sumBy(league.divisions, 'maxTeams');
  const vacancyCount = countVacancies(league);
  const vacancyText = vacancyCount > 0 ? t('leagues.spotsLeft', { count: vacancyCount }) : t('leagues.waitlistOnly');
  const canRegister = isRegistrationOpen(league, now) && !league.myTeamId;
  const playingDates = league.status !== 'open' && describePlayingDates(league, t, format);

  return (
    <Card flush to={`/leagues/${league.id}`} highlight={Boolean(league.myTeamId)}>
      <Stack style={styles.banner}>
        <SportBackdrop sportKey={league.sport} iconSize={84} iconStyle={styles.icon} />
        <Row wrap>
          <LeagueStatusBadge league={league} />
          {league.isGroupLeague && <Badge tone="text" icon="shield-crown" label={t('leagues.groupLeague')} />}
        </Row>
        <Stack gap="none">
          <Text variant="heading" lines={2}>
            {league.name}
          </Text>
          <Text variant="caption" tone="muted">
            {describeSize(league, t)}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="sm" style={styles.details}>
        <Row>
          <Icon name="calendar-blank" size={16} tone="muted" />
          <Text variant="caption" tone="muted" grow>
            {playingDates || describeRegistration(league, now, t, format)}
          </Text>
          {canRegister && <Text variant="label">{vacancyText}</Text>}
          {Boolean(league.myTeamId) && (
            <Text variant="label" tone="accent">
              {t('leagues.yourLeague')}
            </Text>
          )}
        </Row>
        {canRegister && <ProgressBar label={vacancyText} share={1 - vacancyCount / capacity} />}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { padding: space.lg, paddingBottom: space.md },
  icon: { top: space.sm, right: space.md },
  details: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export default LeagueCard;
