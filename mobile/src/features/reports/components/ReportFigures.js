import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Grid, StatTile } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, tint } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { FIGURE_FIELDS, formatField } from '../reportFields';

const SINGLE_ROW_MIN_WIDTH = 1360;

function getColumnCount({ width, isCompact }) {
  if (width >= SINGLE_ROW_MIN_WIDTH) return FIGURE_FIELDS.length;
  return isCompact ? 2 : 3;
}

/** Pressing a figure selects the charted field. With a `season`, each figure is compared with the season before it. */
const ReportFigures = ({ report, season, selectedField, onSelect }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columnCount = getColumnCount(useLayout());
  const previous = report.seasons[report.seasons.findIndex(({ name }) => name === season) - 1];

  return (
    <View role="radiogroup" aria-label={t('reports.chartField')}>
      <Grid columns={columnCount}>
        {FIGURE_FIELDS.map(field => (
          <StatTile
            key={field}
            role="radio"
            aria-checked={field === selectedField}
            label={t(`reports.fields.${field}`)}
            value={formatField(report.totals, field, format)}
            note={
              previous
                ? t('reports.previous', { value: formatField(previous, field, format), season: previous.name })
                : t(`reports.notes.${field}`)
            }
            onPress={() => onSelect(field)}
            style={field === selectedField && styles.selected}
          />
        ))}
      </Grid>
    </View>
  );
};

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent, backgroundColor: tint(colors.accent, 0.08) },
});

export default ReportFigures;
