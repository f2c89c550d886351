import { useTranslation } from 'react-i18next';
import { Grid, StatTile, explain } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { FIGURE_FIELDS, formatField } from '../reportFields';

const SINGLE_ROW_MIN_WIDTH = 1360;

/** With a `season` selected, each figure is compared with the season before it. */
const ReportFigures = ({ report, season }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, width } = useLayout();
  const previous = report.seasons[report.seasons.findIndex(({ name }) => name === season) - 1];
  const wideColumnCount = width >= SINGLE_ROW_MIN_WIDTH ? 6 : 3;

  return (
    <Grid columns={isWide ? wideColumnCount : 2}>
      {FIGURE_FIELDS.map(field => (
        <StatTile
          key={field}
          label={t(`reports.fields.${field}`)}
          value={formatField(report.totals, field, format)}
          note={
            previous
              ? t('reports.previous', { value: formatField(previous, field, format), season: previous.name })
              : t(`reports.notes.${field}`)
          }
          onPress={() => explain({ title: t(`reports.fields.${field}`), body: t(`reports.definitions.${field}`) })}
        />
      ))}
    </Grid>
  );
};

export default ReportFigures;
