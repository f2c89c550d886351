import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, ListRow, Pinnie, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const PlayerTeams = ({ player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (player.teams.length === 0) {
    return <EmptyState icon="account-group" title={t('players.noTeams')} body={t('players.noTeamsBody')} />;
  }
  return (
    <List>
      {player.teams.map(team => (
        <ListRow
          key={team.id}
          to={`/teams/${team.id}`}
          start={<Pinnie name={team.name} color={team.color} />}
          title={team.name}
          subtitle={`${team.leagueName} · ${team.season}`}
          badge={
            team.status === 'removed' ? (
              <Badge tone="muted" label={t('players.formerMember')} />
            ) : (
              team.isCaptain && <Badge icon="crown" label={t('scoring.captain')} />
            )
          }
          end={<Text tone="muted">{format.record(team)}</Text>}
        />
      ))}
    </List>
  );
};

export default PlayerTeams;
