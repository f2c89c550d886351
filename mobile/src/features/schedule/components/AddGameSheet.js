import { newGameSchema } from '@pinnie/rules/games';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { FormSheet, SelectField, Text, ToggleField, useForm } from '../../../components';
import { getLeagueLabel } from '../labels';
import { useDivisionTeams, useUnfinishedLeagues } from '../scheduleApi';
import PlacementFields from './PlacementFields';

const EMPTY_GAME = {
  divisionId: null,
  homeTeamId: null,
  awayTeamId: null,
  startsAt: null,
  venue: '',
  isPlayoff: false,
  isChampionship: false,
};

const AddGameSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(newGameSchema, EMPTY_GAME, async game => {
    const write = {
      method: 'POST',
      url: '/games',
      data: game,
      record: `division:${game.divisionId}`,
      label: t('schedule.addGame'),
    };
    await send(write, { done: t('schedule.gameAdded') });
    onClose();
  });
  const divisionId = useWatch({ control: form.control, name: 'divisionId' });
  const leagues = useUnfinishedLeagues().items;
  const teams = useDivisionTeams(divisionId).data?.items ?? [];

  const { resetField } = form;
  useEffect(() => {
    resetField('homeTeamId');
    resetField('awayTeamId');
  }, [divisionId, resetField]);

  const divisionOptions = leagues.flatMap(league =>
    league.divisions.map(division => ({
      value: division.id,
      label: `${getLeagueLabel(league, leagues)} · ${division.name}`,
    })),
  );
  const teamProps = { form, disabled: !divisionId, options: teams.map(team => ({ value: team.id, label: team.name })) };

  return (
    <FormSheet form={form} title={t('schedule.addGame')} action={t('schedule.addAndNotify')} onClose={onClose}>
      <Text tone="muted">{t('schedule.addGameBody')}</Text>
      <SelectField form={form} name="divisionId" label={t('schedule.division')} options={divisionOptions} />
      <SelectField {...teamProps} name="homeTeamId" label={t('schedule.homeTeam')} />
      <SelectField {...teamProps} name="awayTeamId" label={t('schedule.awayTeam')} />
      <PlacementFields form={form} />
      <ToggleField
        form={form}
        name="isPlayoff"
        label={t('schedule.playoffGame')}
        hint={t('schedule.playoffGameHint')}
      />
      <ToggleField
        form={form}
        name="isChampionship"
        label={t('schedule.championship')}
        hint={t('schedule.championshipHint')}
      />
    </FormSheet>
  );
};

export default AddGameSheet;
