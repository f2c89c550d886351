import { useTranslation } from 'react-i18next';
import { ListRow, ProgressBar, Row, Stack, Table, Text, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { getClassRecord } from '../fitnessApi';
import BookingBadge from './BookingBadge';
import ClassAgenda from './ClassAgenda';

const getDetailPath = ({ id }) => `/admin/fitness/${id}`;
const getBookedShare = ({ bookedCount, capacity }) => bookedCount / capacity;

const renderBadges = ({ id, status }) => (
  <>
    <BookingBadge classStatus={status} />
    <WaitingBadge record={getClassRecord(id)} />
  </>
);

const renderTitle = fitnessClass => (
  <Row wrap>
    <Text variant="strong">{fitnessClass.title}</Text>
    {renderBadges(fitnessClass)}
  </Row>
);

/** The staff view of `classes`: a sortable table on a desktop, and a list for each day on a phone. */
const ClassTable = ({ classes }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();

  const renderBookings = fitnessClass => (
    <Stack gap="xs" grow>
      <Text variant="caption">{t('fitness.bookedOf', fitnessClass)}</Text>
      <ProgressBar label={t('fitness.booked')} share={getBookedShare(fitnessClass)} />
    </Stack>
  );

  const renderRow = fitnessClass => (
    <ListRow
      key={fitnessClass.id}
      to={getDetailPath(fitnessClass)}
      title={fitnessClass.title}
      subtitle={[format.time(fitnessClass.startsAt), fitnessClass.venue].filter(Boolean).join(' · ')}
      badge={renderBadges(fitnessClass)}
      end={<Text variant="strong">{`${fitnessClass.bookedCount}/${fitnessClass.capacity}`}</Text>}
    />
  );
  if (!isWide) return <ClassAgenda classes={classes} renderRow={renderRow} />;

  const columns = [
    {
      key: 'startsAt',
      title: t('fitness.fields.startsAt'),
      width: 180,
      render: row => format.when(row.startsAt),
      sortBy: row => row.startsAt,
    },
    { key: 'title', title: t('fitness.class'), flex: 2, render: renderTitle, sortBy: row => row.title },
    { key: 'venue', title: t('fitness.fields.venue'), sortBy: row => row.venue },
    { key: 'bookedCount', title: t('fitness.bookings'), width: 170, render: renderBookings, sortBy: getBookedShare },
    {
      key: 'waitlistCount',
      title: t('fitness.waitlist'),
      width: 110,
      align: 'right',
      render: row => row.waitlistCount || '–',
      sortBy: row => row.waitlistCount,
    },
  ];
  return <Table label={t('fitness.classes')} columns={columns} rows={classes} linkOf={getDetailPath} />;
};

export default ClassTable;
