import { bracketSchema } from '@pinnie/rules/playoffs';
import { check } from '@pinnie/rules/validation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import { Banner, Section, Text } from '../../../components';
import Bracket from './Bracket';

/** Draws the bracket of `seeds`, with the times and venues that publishing the form's values would give it. */
const BracketPreview = ({ leagueId, form, divisionIds, seeds }) => {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const request = check(bracketSchema, { ...values, divisionIds, teamIds: seeds.map(team => team.id) }).value;
  const preview = usePreview(`/leagues/${leagueId}/brackets/preview`, request);
  const problem = request ? preview.error?.message : t('playoffs.incomplete');
  return (
    <Section title={t('playoffs.preview')}>
      {problem ? <Banner title={problem} /> : <Text tone="muted">{t('playoffs.previewNote')}</Text>}
      <Bracket bracket={{ seeds, games: preview.data?.games }} />
    </Section>
  );
};

export default BracketPreview;
