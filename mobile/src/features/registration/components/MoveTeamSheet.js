import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Badge, Icon, List, ListRow, Sheet, Text } from '../../../components';

const MoveTeamSheet = ({ league, team, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const label = t('registration.moveTeam', { team: team.name });

  async function moveTeam(division) {
    onClose();
    await send(
      {
        method: 'POST',
        url: `/teams/${team.id}/division`,
        data: { divisionId: division.id },
        record: `teamDivision:${team.id}`,
        label,
      },
      { done: t('registration.moved', { team: team.name, division: division.name }) },
    );
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Text tone="muted">{t('registration.moveBody')}</Text>
      <List>
        {league.divisions
          .filter(division => division.id !== team.divisionId)
          .map(division => {
            const isFull = division.teamCount >= division.maxTeams;
            return (
              <ListRow
                key={division.id}
                title={division.name}
                subtitle={t('leagues.capacity', { teamCount: division.teamCount, count: division.maxTeams })}
                end={
                  isFull ? (
                    <Badge tone="muted" label={t('registration.full')} />
                  ) : (
                    <Icon name="chevron-right" tone="muted" />
                  )
                }
                onPress={isFull ? undefined : () => moveTeam(division)}
              />
            );
          })}
      </List>
    </Sheet>
  );
};

export default MoveTeamSheet;
