import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { Columns, DateRail, EmptyState, PagedList, Screen, Section, Tabs } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import InboxBell from '../../notices/components/InboxBell';
import ClassAgenda from '../components/ClassAgenda';
import ClassRow from '../components/ClassRow';
import MyBookings from '../components/MyBookings';
import { useClasses, useMyBookings } from '../fitnessApi';

const ClassSchedule = () => {
  const { t } = useTranslation();
  const today = useFormat().today();
  const now = useNow();
  const isAdmin = useIsAdmin();
  const [date, setDate] = useParam('date', today);
  const classes = useClasses(date === today ? undefined : date);
  const empty = (
    <EmptyState
      icon="dumbbell"
      title={t('fitness.noClasses')}
      body={t('fitness.noClassesBody')}
      action={isAdmin && { label: t('fitness.manage'), to: '/admin/fitness' }}
    />
  );

  return (
    <>
      <DateRail label={t('fitness.fromDay')} from={today} count={13} value={date} onChange={setDate} />
      <PagedList list={classes} empty={empty}>
        {items => (
          <ClassAgenda classes={items} renderRow={item => <ClassRow key={item.id} fitnessClass={item} now={now} />} />
        )}
      </PagedList>
    </>
  );
};

const FitnessScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [tab, setTab] = useParam('tab', 'classes');
  const bookings = useMyBookings();
  const myBookings = <MyBookings bookings={bookings} />;
  const tabs = [
    { value: 'classes', label: t('fitness.classes') },
    { value: 'bookings', label: t('fitness.myBookings') },
  ];

  return (
    <Screen large title={t('common.menu.fitness')} icons={<InboxBell />}>
      {isWide ? (
        <Columns side={<Section title={t('fitness.myBookings')}>{myBookings}</Section>}>
          <ClassSchedule />
        </Columns>
      ) : (
        <>
          <Tabs options={tabs} value={tab} onChange={setTab} />
          {tab === 'bookings' ? myBookings : <ClassSchedule />}
        </>
      )}
    </Screen>
  );
};

export default FitnessScreen;
