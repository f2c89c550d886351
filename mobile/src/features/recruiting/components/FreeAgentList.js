import { EXPERIENCE_LEVELS, WEEKDAYS } from '@pinnie/rules/recruiting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { EmptyState, List, PagedList, Pills, PlayerRow, Table, cardPath } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import PlayerCell from '../../teams/components/PlayerCell';
import { useNightsLabel } from '../../teams/useNightsLabel';
import { useFreeAgents } from '../recruitingApi';
import { useAvailabilityLabel } from '../useAvailabilityLabel';
import InviteButton from './InviteButton';

const renderName = agent => <PlayerCell player={agent} />;

const AgentTable = ({ agents, team }) => {
  const { t } = useTranslation();
  const me = useMe();
  const getNightsLabel = useNightsLabel();
  const renderAction = agent => <InviteButton team={team} player={agent} />;
  const columns = [
    { key: 'name', title: t('teams.columns.player'), flex: 2, render: renderName, sortBy: agent => agent.displayName },
    {
      key: 'experience',
      width: 112,
      title: t('recruiting.experience'),
      render: agent => t(`recruiting.levels.${agent.experience}`),
      sortBy: agent => EXPERIENCE_LEVELS.indexOf(agent.experience),
    },
    { key: 'nights', title: t('recruiting.nights'), flex: 2, render: agent => getNightsLabel(agent.nights) },
    team && { key: 'invite', title: team.name, align: 'right', render: renderAction },
  ];
  return (
    <Table
      label={t('recruiting.freeAgents')}
      columns={columns}
      rows={agents}
      keyOf={agent => agent.userId}
      linkOf={agent => cardPath(agent, me)}
    />
  );
};

export const AgentRows = ({ agents, team }) => {
  const getAvailabilityLabel = useAvailabilityLabel();
  return (
    <List>
      {agents.map(agent => (
        <PlayerRow
          key={agent.userId}
          player={agent}
          subtitle={getAvailabilityLabel(agent)}
          action={team && <InviteButton team={team} player={agent} />}
        />
      ))}
    </List>
  );
};

/** A league's free agents with a night filter. With `team`, each can be invited to it. */
const FreeAgentList = ({ leagueId, team }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const [night, setNight] = useState(undefined);
  const list = useFreeAgents(leagueId, night);
  const Agents = isWide ? AgentTable : AgentRows;
  const options = [
    { value: undefined, label: t('common.all') },
    ...WEEKDAYS.map(weekday => ({ value: weekday, label: format.weekday(weekday) })),
  ];
  const emptyBody = t(night === undefined ? 'recruiting.noAgentsBody' : 'recruiting.noAgentsThatNight');
  return (
    <>
      <Pills label={t('recruiting.nights')} options={options} value={night} onChange={setNight} />
      <PagedList
        list={list}
        empty={<EmptyState icon="account-search" title={t('recruiting.noAgents')} body={emptyBody} />}
      >
        {agents => <Agents agents={agents} team={team} />}
      </PagedList>
    </>
  );
};

export default FreeAgentList;
