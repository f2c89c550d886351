import { FEED_KINDS } from '@pinnie/rules/feed';
import { useTranslation } from 'react-i18next';
import { Columns, EmptyState, PagedList, Pills, Screen, Skeleton, Stack } from '../../../components';
import { useParam } from '../../../navigation';
import { useLayout } from '../../../theme/useLayout';
import FeedEvent, { KIND_BADGES } from '../components/FeedEvent';
import LatestEvents from '../components/LatestEvents';
import MixedEventList from '../components/MixedEventList';
import { useFeed } from '../feedApi';

const SIDE_WIDTH = 380;

const FeedScreen = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [kind, setKind] = useParam('kind', '');
  const list = useFeed({ kind });
  const options = [
    { value: '', label: t('common.all') },
    ...FEED_KINDS.map(value => ({ value, label: t(`feed.filters.${value}`), icon: KIND_BADGES[value].icon })),
  ];
  const empty = (
    <EmptyState
      icon="lightning-bolt"
      title={t('feed.empty')}
      body={t('feed.emptyBody')}
      action={{ label: t('scoreboard.allScores'), to: '/scores' }}
    />
  );
  const sideColumn = isWide && (
    <>
      {kind !== 'streak' && <LatestEvents title={t('feed.filters.streak')} kind="streak" />}
      {kind !== 'title' && <LatestEvents title={t('feed.filters.title')} kind="title" />}
    </>
  );

  return (
    <Screen title={t('common.menu.feed')} subtitle={t('feed.subtitle')}>
      <Pills label={t('feed.show')} options={options} value={kind} onChange={setKind} />
      <Columns side={sideColumn} sideWidth={SIDE_WIDTH}>
        <Stack>
          <PagedList list={list} empty={empty} skeleton={<Skeleton count={5} height={96} />}>
            {events =>
              kind ? (
                events.map(event => <FeedEvent key={event.id} event={event} />)
              ) : (
                <MixedEventList events={events} />
              )
            }
          </PagedList>
        </Stack>
      </Columns>
    </Screen>
  );
};

export default FeedScreen;
