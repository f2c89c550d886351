import { addDays } from '@pinnie/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DatePicker, EmptyState, PagedList, Screen } from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { useDateParam } from '../../console/useDateParam';
import ClassTable from '../components/ClassTable';
import NewClassSheet from '../components/NewClassSheet';
import { useClasses } from '../fitnessApi';

const FitnessEditorScreen = () => {
  const { t } = useTranslation();
  const today = useFormat().today();
  const [date, setDate] = useDateParam(today);
  const [isCreating, setCreating] = useState(false);
  const classes = useClasses(date);
  const createAction = { icon: 'plus', label: t('fitness.newClass'), onPress: () => setCreating(true) };
  const actions = (
    <>
      <DatePicker label={t('fitness.fromDay')} value={date} onChange={setDate} />
      <Button {...createAction} />
    </>
  );
  const empty = (
    <EmptyState icon="dumbbell" title={t('fitness.noClasses')} body={t('fitness.editorEmpty')} action={createAction} />
  );

  return (
    <Screen title={t('fitness.editorTitle')} subtitle={t('fitness.editorSubtitle')} actions={actions}>
      <QueuedWrites record="newClass:" />
      <PagedList list={classes} empty={empty}>
        {items => <ClassTable classes={items} />}
      </PagedList>
      {isCreating && (
        <NewClassSheet
          day={date > today ? date : addDays(today, 1)}
          venues={classes.items.map(({ venue }) => venue)}
          onClose={() => setCreating(false)}
        />
      )}
    </Screen>
  );
};

export default FitnessEditorScreen;
