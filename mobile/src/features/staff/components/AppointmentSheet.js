import { STAFF_ROLES, appointmentSchema } from '@pinnie/rules/staff';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import { Banner, FormSheet, PillsField, useForm } from '../../../components';
import { useSports } from '../../sports/sportsApi';
import { createAppointmentWrite } from '../staffApi';

export const formatLeague = league => `${league.name} · ${league.season}`;

const AppointmentSheet = ({ member, leagues, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const sports = useSports();
  const form = useForm(appointmentSchema, { role: member.role, leagueIds: member.leagueIds }, async data => {
    await send(createAppointmentWrite(member, data), {
      done: t(`staff.appointed.${data.role}`, { name: member.displayName }),
    });
    onClose();
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const roleOptions = STAFF_ROLES.map(value => ({ value, label: t(`staff.roles.${value}`) }));
  const leagueOptions = leagues
    .filter(league => league.status !== 'complete' || member.leagueIds.includes(league.id))
    .map(league => ({ value: league.id, label: formatLeague(league), icon: sports.get(league.sport).icon }));

  return (
    <FormSheet form={form} title={member.displayName} onClose={onClose}>
      {member.emailProved === false && <Banner title={t('players.emailUnconfirmed')} body={t('staff.addBody')} />}
      <PillsField
        form={form}
        name="role"
        label={t('staff.role')}
        hint={t(`staff.descriptions.${role}`)}
        options={roleOptions}
      />
      {role === 'scorekeeper' && (
        <PillsField
          multiple
          form={form}
          name="leagueIds"
          label={t('common.menu.leagues')}
          hint={leagueOptions.length === 0 && t('staff.noLeagues')}
          options={leagueOptions}
        />
      )}
    </FormSheet>
  );
};

export default AppointmentSheet;
