import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSend } from '../../../api';
import {
  Button,
  Card,
  EmptyState,
  Grid,
  IconButton,
  ListRow,
  PagedList,
  Pills,
  Pinnie,
  Row,
  Stack,
  Text,
  WaitingBadge,
} from '../../../components';
import { useParam } from '../../../navigation';
import { space } from '../../../theme/theme';
import { getAffiliationRecord, setAffiliation, useAffiliations } from '../groupsApi';
import AffiliationSheet from './AffiliationSheet';

const STATUSES = ['pending', 'approved', 'declined'];

const DecisionButton = ({ team, status, kind }) => {
  const { t } = useTranslation();
  const send = useSend();
  const label = t(`groups.decide.${status}`);
  const sendDecision = () =>
    send(setAffiliation(team, { status }), { done: t(`groups.decided.${status}`, { name: team.name }) });
  return <Button grow kind={kind} label={label} accessibilityLabel={`${label}: ${team.name}`} onPress={sendDecision} />;
};

const AffiliationCard = ({ team, onEdit }) => {
  const { t } = useTranslation();
  const details = [
    `${team.leagueName} · ${team.season}`,
    team.captainName && t('groups.captain', { name: team.captainName }),
  ];
  return (
    <Card flush>
      <ListRow
        to={`/teams/${team.id}`}
        start={<Pinnie name={team.name} color={team.color} size={36} />}
        title={team.name}
        subtitle={details.filter(Boolean).join('\n')}
        badge={<WaitingBadge record={getAffiliationRecord(team.id)} />}
      />
      <Stack gap="sm" style={styles.body}>
        <Row>
          <Stack gap="none" grow>
            <Text variant="caption" tone="muted">
              {t(team.status === 'approved' ? 'groups.playsFor' : 'groups.asksToPlayFor')}
            </Text>
            <Text variant="lead">{team.groupName}</Text>
          </Stack>
          <IconButton icon="pencil-outline" tone="muted" label={`${t('common.edit')}: ${team.name}`} onPress={onEdit} />
        </Row>
        {team.status === 'pending' && (
          <Row>
            <DecisionButton team={team} status="declined" kind="secondary" />
            <DecisionButton team={team} status="approved" kind="primary" />
          </Row>
        )}
      </Stack>
    </Card>
  );
};

const Approvals = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useParam('status', 'pending');
  const [selectedTeam, setSelectedTeam] = useState(null);
  const teams = useAffiliations(status);
  const options = STATUSES.map(value => ({ value, label: t(`groups.statuses.${value}`) }));
  const emptyTitle = t(status === 'pending' ? 'groups.noPending' : 'groups.noTeams');

  return (
    <>
      <Pills label={t('groups.status')} options={options} value={status} onChange={setStatus} />
      <PagedList
        list={teams}
        empty={<EmptyState icon="check-all" title={emptyTitle} body={t('groups.approvalsNote')} />}
      >
        {items => (
          <Grid>
            {items.map(team => (
              <AffiliationCard key={team.id} team={team} onEdit={() => setSelectedTeam(team)} />
            ))}
          </Grid>
        )}
      </PagedList>
      {selectedTeam && <AffiliationSheet team={selectedTeam} onClose={() => setSelectedTeam(null)} />}
    </>
  );
};

const styles = StyleSheet.create({ body: { padding: space.lg, paddingTop: space.xs } });

export default Approvals;
