import { POINT_KINDS, cupTableSchema, formatCupYear } from '@pinnie/rules/groups';
import { check } from '@pinnie/rules/validation';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreview, useSend } from '../../../api';
import { FormSheet, Grid, Labeled, List, ListRow, Pinnie, Text, TextField, useForm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { setPointsTable } from '../groupsApi';

const PREVIEW_ROW_COUNT = 5;

/** Shows the top of the standings as they would be with the values in `form`. */
const StandingsPreview = ({ cup, form }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: table } = check(cupTableSchema, useWatch({ control: form.control }));
  const isChanged = table && !isEqual(table.points, cup.pointsTable);
  const preview = usePreview('/cup/table/preview', isChanged ? table : null);
  const leaders = preview.data?.items.filter(group => group.rank).slice(0, PREVIEW_ROW_COUNT) ?? [];
  const currentById = keyBy(cup.items, 'id');
  const formatCurrent = current =>
    current?.rank && t('groups.wasRanked', { place: format.ordinal(current.rank), points: current.points });

  return (
    leaders.length > 0 && (
      <Labeled label={t('groups.previewTitle')}>
        <List>
          {leaders.map(group => (
            <ListRow
              key={group.id}
              start={<Pinnie name={group.name} color={group.color} />}
              title={`${group.rank}. ${group.name}`}
              subtitle={formatCurrent(currentById[group.id])}
              end={
                <Text variant="lead" tone="accent">
                  {group.points}
                </Text>
              }
            />
          ))}
        </List>
      </Labeled>
    )
  );
};

const PointsTableSheet = ({ cup, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const form = useForm(cupTableSchema, { year: cup.year, points: cup.pointsTable }, async values => {
    await send(setPointsTable(values), { done: t('groups.tableSaved') });
    onClose();
  });

  return (
    <FormSheet form={form} title={t('groups.editTable')} onClose={onClose}>
      <Text tone="muted">{t('groups.tableNote', { year: formatCupYear(cup.year) })}</Text>
      <Grid min={104}>
        {POINT_KINDS.map(kind => (
          <TextField
            key={kind}
            form={form}
            name={`points.${kind}`}
            kind="signed"
            label={t(`groups.pointKinds.${kind}`)}
          />
        ))}
      </Grid>
      <StandingsPreview cup={cup} form={form} />
    </FormSheet>
  );
};

export default PointsTableSheet;
