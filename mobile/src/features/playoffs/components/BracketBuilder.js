import { venueKey } from '@pinnie/rules/games';
import { placementSchema } from '@pinnie/rules/playoffs';
import { addDays, dayOf } from '@pinnie/rules/time';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Banner, Card, Columns, EmptyState, Stack, Text, Toggle, confirm, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import FormFooter from '../../leagues/components/FormFooter';
import { useSeedOrder } from '../useSeedOrder';
import BracketPreview from './BracketPreview';
import ExcludedTeams from './ExcludedTeams';
import PlacementFields from './PlacementFields';
import SeedList from './SeedList';

/** Starts the day after the regular season, on the nights, hours and venues of `divisions`. */
function createPlacementDefaults(divisions, summaries, { today, zone }) {
  const lastGameDates = summaries.map(summary => dayOf(summary.lastGameAt, zone));
  return {
    firstDate: addDays(max([today(), ...lastGameDates]), 1),
    nights: uniq(divisions.flatMap(division => division.nights)),
    fromTime: divisions[0].fromTime ?? '18:00',
    toTime: divisions[0].toTime ?? '23:00',
    venues: uniqBy(
      summaries.flatMap(summary => summary.venues),
      venueKey,
    ),
    oneRoundPerDay: true,
  };
}

const TieNotice = ({ teams, isSettled, onChange }) => {
  const { t } = useTranslation();
  return (
    <Card stripe="attention">
      <Stack gap="xs">
        <Text variant="strong">{t('playoffs.tieTitle')}</Text>
        <Text tone="muted">{t('playoffs.tieBody', { teams: teams.map(team => team.name).join(', ') })}</Text>
      </Stack>
      <Toggle label={t('playoffs.tiesSettled')} value={isSettled} onChange={onChange} />
    </Card>
  );
};

/** Seeds, places and publishes one bracket for `divisions`. */
const BracketBuilder = ({ league, divisions, seedingData }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSend();
  const [settledTeamIds, setSettledTeamIds] = useState([]);
  const divisionIds = divisions.map(division => division.id);
  const summaries = seedingData.divisions.filter(({ id }) => divisionIds.includes(id));
  const teams = seedingData.teams.filter(team => divisionIds.includes(team.divisionId));
  const seeding = useSeedOrder(league, teams, divisions.length);
  const tiedTeamIds = seeding.tiedTeams.map(team => team.id);
  const tiesSettled = tiedTeamIds.length > 0 && tiedTeamIds.every(teamId => settledTeamIds.includes(teamId));
  const unplayedGameCount = sumBy(summaries, 'unplayedGameCount');

  const form = useForm(placementSchema, createPlacementDefaults(divisions, summaries, format), async placement => {
    if (seeding.tiedTeams.length > 0 && !tiesSettled) throw new Error(t('playoffs.settleTies'));
    const teamIds = seeding.seeds.map(team => team.id);
    const label = t('playoffs.publish');
    const body = t('playoffs.publishBody', { count: teamIds.length - 1, teamCount: teamIds.length });
    if (!(await confirm({ title: label, body, action: t('playoffs.publishAction') }))) return;
    const data = { ...placement, divisionIds, teamIds, tiesSettled };
    await send(
      { method: 'POST', url: `/leagues/${league.id}/brackets`, data, record: `league:${league.id}`, label },
      { done: t('playoffs.published') },
    );
  });

  function setTiesSettled(isSettled) {
    setSettledTeamIds(isSettled ? tiedTeamIds : []);
    form.clearErrors('root');
  }

  if (seeding.seeds.length < 2) {
    return (
      <>
        <EmptyState icon="tournament" title={t('playoffs.tooFewTeams')} body={t('playoffs.tooFewTeamsBody')} />
        <ExcludedTeams league={league} teams={seeding.excluded} />
      </>
    );
  }
  return (
    <>
      {unplayedGameCount > 0 && (
        <Banner title={t('playoffs.unplayed', { count: unplayedGameCount })} body={t('playoffs.unplayedBody')} />
      )}
      <Columns side={<PlacementFields form={form} />} sideWidth="42%">
        <SeedList league={league} seeding={seeding} />
        {seeding.tiedTeams.length > 0 && (
          <TieNotice teams={seeding.tiedTeams} isSettled={tiesSettled} onChange={setTiesSettled} />
        )}
        <ExcludedTeams league={league} teams={seeding.excluded} />
      </Columns>
      <BracketPreview leagueId={league.id} form={form} divisionIds={divisionIds} seeds={seeding.seeds} />
      <FormFooter form={form} label={t('playoffs.publish')} />
    </>
  );
};

export default BracketBuilder;
