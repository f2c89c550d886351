import { hasEnteredResult } from '@pinnie/rules/playoffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { EmptyState, Labeled, Loaded, Pills, Section, confirm } from '../../../components';
import LeagueConsole from '../../leagues/components/LeagueConsole';
import { useLeague } from '../../leagues/leaguesApi';
import Bracket from '../components/Bracket';
import BracketBuilder from '../components/BracketBuilder';
import { useBrackets, useSeedingData } from '../playoffsApi';

const PublishedBracket = ({ league, bracket }) => {
  const { t } = useTranslation();
  const send = useSend();
  const label = t('playoffs.delete');
  const divisionNames = league.divisions
    .filter(division => division.bracketId === bracket.id)
    .map(division => division.name);

  async function deleteBracket() {
    const body = t('playoffs.deleteBody', { count: bracket.games.length });
    if (!(await confirm({ title: label, body, action: t('common.delete'), isDestructive: true }))) return;
    await send(
      { method: 'DELETE', url: `/brackets/${bracket.id}`, record: `league:${league.id}`, label },
      { done: t('playoffs.deleted') },
    );
  }

  return (
    <Section
      title={divisionNames.join(', ') || t('playoffs.bracket')}
      link={!bracket.games.some(hasEnteredResult) && { label, onPress: deleteBracket }}
    >
      <Bracket bracket={bracket} league={league} />
    </Section>
  );
};

const NewBracket = ({ league, unseededDivisions }) => {
  const { t } = useTranslation();
  const seedingRead = useSeedingData(league.id);
  const [selectedIds, setSelectedIds] = useState([]);
  const selectedDivisions = unseededDivisions.filter(division => selectedIds.includes(division.id));
  const divisions = selectedDivisions.length ? selectedDivisions : unseededDivisions.slice(0, 1);
  const divisionIds = divisions.map(division => division.id);

  return (
    <>
      {league.divisions.length > 1 && (
        <Section title={t('playoffs.newBracket')}>
          <Labeled hint={t('playoffs.divisionsHint')}>
            <Pills
              multiple
              wrap
              label={t('leagues.divisions')}
              options={unseededDivisions.map(({ id, name }) => ({ value: id, label: name }))}
              value={divisionIds}
              onChange={setSelectedIds}
            />
          </Labeled>
        </Section>
      )}
      <Loaded read={seedingRead}>
        {seedingData => (
          <BracketBuilder key={divisionIds.join()} league={league} divisions={divisions} seedingData={seedingData} />
        )}
      </Loaded>
    </>
  );
};

const LeagueBrackets = ({ league, brackets }) => {
  const { t } = useTranslation();
  const unseededDivisions = league.divisions.filter(division => !division.bracketId);
  const isComplete = league.status === 'complete';
  if (isComplete && !brackets.length)
    return <EmptyState icon="tournament" title={t('playoffs.leagueClosed')} body={t('playoffs.leagueClosedBody')} />;
  return (
    <>
      {brackets.map(bracket => (
        <PublishedBracket key={bracket.id} league={league} bracket={bracket} />
      ))}
      {!isComplete && unseededDivisions.length > 0 && (
        <NewBracket league={league} unseededDivisions={unseededDivisions} />
      )}
    </>
  );
};

const PlayoffsScreen = ({ route }) => {
  const leagueRead = useLeague(route.params.id);
  const bracketsRead = useBrackets(route.params.id);
  return (
    <LeagueConsole read={leagueRead} tab="playoffs">
      {league => (
        <Loaded read={bracketsRead}>{({ items }) => <LeagueBrackets league={league} brackets={items} />}</Loaded>
      )}
    </LeagueConsole>
  );
};

export default PlayoffsScreen;
