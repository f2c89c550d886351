import { closureSchema, closureScopeSchema } from '@pinnie/rules/closures';
import omit from 'lodash/omit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreview } from '../../../api';
import {
  Columns,
  EmptyState,
  FormError,
  Loaded,
  Row,
  Screen,
  SubmitButton,
  Text,
  confirm,
  useForm,
  useLeaveGuard,
} from '../../../components';
import QueuedWrites from '../../../components/QueuedWrites';
import { useFormat } from '../../../i18n/useFormat';
import { go } from '../../../navigation';
import { useDateParam } from '../../console/useDateParam';
import { useVenues } from '../../venues/venuesApi';
import { useClosureWrites } from '../closuresApi';
import ClosureFields from '../components/ClosureFields';
import ClosureFigures from '../components/ClosureFigures';
import EventList from '../components/EventList';
import RecentClosures from '../components/RecentClosures';
import { formatClosureCounts, formatClosureScope } from '../formatClosure';

const getCounts = ({ games, classes, recipientCount }) => ({
  gameCount: games.length,
  classCount: classes.length,
  recipientCount,
});

const isEmpty = counts => counts.gameCount + counts.classCount === 0;

const ClosurePreview = ({ preview }) => {
  const { t } = useTranslation();
  return (
    <Loaded read={preview}>
      {data =>
        isEmpty(getCounts(data)) ? (
          <EmptyState icon="calendar-check" title={t('closures.nothing')} body={t('closures.nothingBody')} />
        ) : (
          <>
            <ClosureFigures counts={getCounts(data)} />
            <EventList games={data.games} classes={data.classes} isPreview />
          </>
        )
      }
    </Loaded>
  );
};

const CallOffScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [date] = useDateParam(format.today());
  const { createClosure } = useClosureWrites();
  const defaults = { date, fromTime: null, toTime: null, venues: [], status: 'postponed', reason: '' };
  const form = useForm(closureSchema, defaults, submitClosure);
  useLeaveGuard(form);

  const scope = omit(useWatch({ control: form.control }), 'reason');
  const isScopeValid = closureScopeSchema.isValidSync(scope);
  const preview = usePreview('/closures/preview', isScopeValid ? scope : null);
  const counts = preview.data && !preview.isFetching ? getCounts(preview.data) : null;
  // The saved venue list keeps the form usable offline, where there is no preview.
  const savedVenueNames = useVenues().data?.items.map(venue => venue.name) ?? [];
  const venueNames = preview.error ? savedVenueNames : (preview.data?.venueOptions ?? []);

  async function submitClosure(values) {
    if (counts && isEmpty(counts)) throw new Error(t('closures.nothing'));
    const isConfirmed = await confirm({
      title: t(`closures.confirmTitle.${values.status}`),
      body: [formatClosureScope(values, t, format), counts && formatClosureCounts(counts, t), t('closures.confirmBody')]
        .filter(Boolean)
        .join('\n'),
      action: t(`closures.confirmAction.${values.status}`),
      cancel: t('common.back'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { data } = await createClosure(values);
    go(data ? `/admin/closures/${data.id}` : '/admin/tonight', { replace: true });
  }

  const footer = (
    <>
      <FormError form={form} />
      <Row gap="md">
        <Text variant="strong" aria-live="polite" grow>
          {counts && formatClosureCounts(counts, t)}
        </Text>
        <SubmitButton form={form} icon="weather-lightning-rainy" label={t('closures.submit')} />
      </Row>
    </>
  );

  return (
    <Screen title={t('closures.title')} subtitle={t('closures.subtitle')} footer={footer}>
      <QueuedWrites record="newClosure:" icon="weather-lightning-rainy" />
      <Columns side={<>{isScopeValid && <ClosurePreview preview={preview} />}</>} sideWidth={400}>
        <ClosureFields form={form} venueNames={venueNames} />
      </Columns>
      <RecentClosures />
    </Screen>
  );
};

export default CallOffScreen;
