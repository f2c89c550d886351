import { useTranslation } from 'react-i18next';
import { EmptyState, List, Loaded, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { describeNights } from '../../leagues/descriptions';
import TeamRow from '../../teams/components/TeamRow';
import { describeRoster } from '../describeRoster';
import { useDivisionTeams } from '../registrationApi';
import RosterStateBadge from './RosterStateBadge';

const joinParts = parts => parts.filter(Boolean).join(' · ');

const DivisionTeams = ({ league, division }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const capacity = t('leagues.capacity', { teamCount: division.teamCount, count: division.maxTeams });

  return (
    <>
      <Text tone="muted">{joinParts([capacity, describeNights(division, t, format)])}</Text>
      <Loaded read={useDivisionTeams(division)} skeleton={<Skeleton height={56} />}>
        {({ items }) =>
          items.length ? (
            <List>
              {items.map(team => (
                <TeamRow
                  key={team.id}
                  team={team}
                  subtitle={joinParts([team.groupName, describeRoster(team, league, t)])}
                  highlight={team.id === league.myTeamId}
                  end={<RosterStateBadge state={team.rosterState} />}
                />
              ))}
            </List>
          ) : (
            <EmptyState icon="account-group" title={t('leagues.noTeams')} body={t('leagues.noTeamsBody')} />
          )
        }
      </Loaded>
    </>
  );
};

export default DivisionTeams;
