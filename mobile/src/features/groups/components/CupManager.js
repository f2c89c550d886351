import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../api';
import { Button, Columns, EmptyState, Loaded, PagedList, Section, Text } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useParam } from '../../../navigation';
import ExportButton from '../../console/components/ExportButton';
import { useAdjustments, useCup } from '../groupsApi';
import AdjustmentList from './AdjustmentList';
import AdjustmentSheet from './AdjustmentSheet';
import CupStandings from './CupStandings';
import PointsTableCard from './PointsTableCard';
import PointsTableSheet from './PointsTableSheet';
import YearPills from './YearPills';

const EditablePointsTable = ({ cup }) => {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <PointsTableCard cup={cup}>
      <Button kind="secondary" icon="pencil" label={t('groups.editTable')} onPress={() => setEditing(true)} />
      {isEditing && <PointsTableSheet cup={cup} onClose={() => setEditing(false)} />}
    </PointsTableCard>
  );
};

const Adjustments = ({ cup }) => {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const adjustments = useAdjustments(cup.year);
  return (
    <Section title={t('groups.adjustments')} link={{ label: t('groups.adjust'), onPress: () => setAdding(true) }}>
      <QueuedWrites record="newCupAdjustment:" />
      <PagedList list={adjustments} empty={<Text tone="muted">{t('groups.noAdjustments')}</Text>}>
        {items => <AdjustmentList adjustments={items} />}
      </PagedList>
      {isAdding && <AdjustmentSheet groups={cup.items} year={cup.year} onClose={() => setAdding(false)} />}
    </Section>
  );
};

const CupManager = ({ createAction }) => {
  const { t } = useTranslation();
  const download = useDownload();
  const [year, setYear] = useParam('year');
  const read = useCup(year);
  const exportStandings = () => download(`cup-${read.data.year}.csv`, '/cup/export', { year: read.data.year });

  return (
    <Loaded read={read}>
      {cup => (
        <>
          <YearPills years={cup.years} value={cup.year} onChange={setYear} />
          <Columns side={<EditablePointsTable cup={cup} />}>
            {cup.items.length ? (
              <>
                <Section title={t('groups.standings')} aside={<ExportButton onPress={exportStandings} />}>
                  <CupStandings cup={cup} />
                </Section>
                <Adjustments cup={cup} />
              </>
            ) : (
              <EmptyState icon="shield-crown" title={t('groups.noGroups')} action={createAction} />
            )}
          </Columns>
        </>
      )}
    </Loaded>
  );
};

export default CupManager;
