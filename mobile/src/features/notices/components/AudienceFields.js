import { AUDIENCE_TYPES } from '@pinnie/rules/notices';
import { useTranslation } from 'react-i18next';
import { DateField, Labeled, Pills, SelectField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useAudienceOptions } from '../staffNoticesApi';

const AUDIENCE_ICONS = {
  league: 'trophy',
  division: 'tournament',
  venue: 'map-marker',
  date: 'calendar-blank',
  everyone: 'account-group',
};

const AudienceFields = ({ form, type }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { leagues = [], venues = [] } = useAudienceOptions().data ?? {};

  const typeOptions = AUDIENCE_TYPES.map(value => ({
    value,
    icon: AUDIENCE_ICONS[value],
    label: t(`notices.audience.${value}`),
  }));
  const options = {
    league: leagues.map(league => ({ value: league.id, label: league.name, note: league.season })),
    division: leagues.flatMap(league =>
      league.divisions.map(({ id, name }) => ({ value: id, label: `${league.name} · ${name}`, note: league.season })),
    ),
    venue: venues.map(name => ({ value: name, label: name })),
  };
  const changeType = nextType => {
    form.setValue('audience', {
      type: nextType,
      refId: nextType === 'date' ? format.today() : null,
      date: null,
      venue: null,
    });
    form.clearErrors('audience');
  };
  const reference = { form, name: 'audience.refId', label: t(`notices.audience.${type}`) };

  return (
    <>
      <Labeled label={t('notices.composer.audience')} hint={t(`notices.audienceHint.${type}`)}>
        <Pills wrap label={t('notices.composer.audience')} options={typeOptions} value={type} onChange={changeType} />
      </Labeled>
      {options[type] && <SelectField {...reference} options={options[type]} />}
      {type === 'venue' && (
        <DateField
          form={form}
          name="audience.date"
          label={t('notices.composer.onlyOn')}
          placeholder={t('notices.composer.anyDay')}
          clearable
        />
      )}
      {type === 'date' && (
        <>
          <DateField {...reference} />
          <SelectField
            form={form}
            name="audience.venue"
            label={t('notices.composer.onlyAt')}
            placeholder={t('notices.composer.anyVenue')}
            options={options.venue}
            clearable
          />
        </>
      )}
    </>
  );
};

export default AudienceFields;
