import { INVITE_LENGTH, joinSchema } from '@pinnie/rules/teams';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe, usePreview, useRequest } from '../../../api';
import { Banner, Button, FormError, Screen, SubmitButton, TextField, toast, useForm } from '../../../components';
import { go } from '../../../navigation';
import { type } from '../../../theme/theme';
import WaiverBanner from '../../waivers/components/WaiverBanner';
import InvitePreview from '../components/InvitePreview';

const JoinTeamScreen = ({ route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const request = useRequest();

  const form = useForm(joinSchema, { inviteCode: route.params?.code?.toUpperCase() ?? '' }, async data => {
    const joinedTeam = await request({ method: 'POST', url: '/teams/join', data });
    toast(t('teams.join.done', { team: joinedTeam.name }));
    go(`/teams/${joinedTeam.id}`, { replace: true });
  });

  const inviteCode = useWatch({ control: form.control, name: 'inviteCode' }).trim();
  const submitError = useFormState({ control: form.control }).errors.root;
  const { clearErrors } = form;
  useEffect(() => clearErrors('root'), [clearErrors, inviteCode]);

  const lookup = usePreview('/teams/lookup', inviteCode.length === INVITE_LENGTH ? { inviteCode } : null);
  const { data: team, error: lookupError } = lookup.isFetching ? {} : lookup;
  const isMember = team?.members.some(member => member.userId === me.id);
  const leagueId = route.params?.leagueId;
  const noCodeLink = leagueId
    ? { label: t('teams.join.findTeam'), to: `/leagues/${encodeURIComponent(leagueId)}/free-agents` }
    : { label: t('teams.join.noCode'), to: '/leagues' };

  return (
    <Screen narrow title={t('teams.join.title')}>
      <InvitePreview team={team} />
      <TextField
        form={form}
        name="inviteCode"
        kind="code"
        autoComplete="off"
        label={t('teams.invite.code')}
        inputStyle={styles.code}
      />
      {lookupError && !submitError && <Banner role="alert" title={lookupError.message} />}
      <FormError form={form} />
      {isMember ? (
        <Button label={t('teams.openMyTeam')} to={`/teams/${team.id}`} />
      ) : (
        <SubmitButton form={form} label={t('teams.join.submit')} />
      )}
      {team ? <WaiverBanner /> : <Button kind="quiet" {...noCodeLink} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { ...type.heading, letterSpacing: 4 },
});

export default JoinTeamScreen;
