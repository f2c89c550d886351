import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, ListRow, PagedList, Pinnie } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useGroupTeams } from '../groupsApi';

const BADGE_TONES = { pending: 'attention', declined: 'muted' };

const GroupTeams = ({ groupId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const teams = useGroupTeams(groupId);
  const browseAction = { label: t('leagues.browse'), to: '/leagues' };
  const empty = (
    <EmptyState icon="account-group" title={t('groups.noTeams')} body={t('groups.noTeamsBody')} action={browseAction} />
  );

  const renderTeam = team => (
    <ListRow
      key={team.id}
      to={`/teams/${team.id}`}
      start={<Pinnie name={team.name} color={team.color} />}
      title={team.name}
      subtitle={[team.leagueName, team.season, format.record(team)].join(' · ')}
      end={
        team.status !== 'approved' && (
          <Badge tone={BADGE_TONES[team.status]} label={t(`groups.statuses.${team.status}`)} />
        )
      }
    />
  );

  return (
    <PagedList list={teams} empty={empty}>
      {items => <List>{items.map(renderTeam)}</List>}
    </PagedList>
  );
};

export default GroupTeams;
