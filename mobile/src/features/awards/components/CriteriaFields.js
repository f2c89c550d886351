import { MEASURES, acceptsSport, achievementCriteriaSchema, describeRequirement } from '@pinnie/rules/awards';
import { check } from '@pinnie/rules/validation';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import { Banner, SelectField, TextField } from '../../../components';
import { useSports } from '../../sports/sportsApi';

function formatPreview({ data, error, isFetching }, t) {
  if (isFetching) return t('awards.editor.counting');
  if (error) return error.message;
  const key = data.isEstimate ? 'awards.editor.estimatedMatches' : 'awards.editor.matches';
  return t(key, { matchCount: data.matchCount, count: data.playerCount });
}

/** The measure, sport, stat and threshold fields, with the number of players who already meet them. */
const CriteriaFields = ({ form }) => {
  const { t } = useTranslation();
  const sports = useSports();
  const values = useWatch({ control: form.control });
  const isManual = values.measure === 'manual';
  const { needsStat } = MEASURES[values.measure];
  const criteria = isManual ? null : check(achievementCriteriaSchema, values).value;
  const preview = usePreview('/achievements/preview', criteria);

  const measureOptions = Object.keys(MEASURES).map(value => ({ value, label: t(`awards.measures.${value}`) }));
  const sportOptions = sports.all.map(({ key, name, icon }) => ({ value: key, label: name, icon }));
  const statOptions = sports.get(values.sport).stats.map(({ key, name }) => ({ value: key, label: name }));
  const isStatOfOtherSport = Boolean(values.stat) && !statOptions.some(option => option.value === values.stat);
  const { setValue } = form;

  useEffect(() => {
    if (isStatOfOtherSport) setValue('stat', null);
  }, [isStatOfOtherSport, setValue]);

  return (
    <>
      <SelectField form={form} name="measure" label={t('awards.editor.measure')} options={measureOptions} />
      {acceptsSport(values.measure) && (
        <SelectField
          form={form}
          name="sport"
          label={t('cards.sport')}
          options={sportOptions}
          clearable={!needsStat}
          placeholder={needsStat ? undefined : t('awards.allSports')}
        />
      )}
      {needsStat && Boolean(values.sport) && (
        <SelectField form={form} name="stat" label={t('cards.stat')} options={statOptions} />
      )}
      {!isManual && <TextField form={form} name="threshold" kind="number" label={t('awards.editor.threshold')} />}
      {criteria && (
        <Banner
          tone="info"
          icon="account-multiple-check"
          aria-live="polite"
          title={describeRequirement(criteria, criteria.sport ? sports.get(criteria.sport) : null, t)}
          body={formatPreview(preview, t)}
        />
      )}
    </>
  );
};

export default CriteriaFields;
