import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Button, Columns, EmptyState, Loaded, Pills, Screen, Skeleton } from '../../../components';
import { useParam } from '../../../navigation';
import RecapPoster from '../../sharing/components/RecapPoster';
import { usePosterShare } from '../../sharing/usePosterShare';
import { useRecap } from '../cardsApi';
import RecapDetails from '../components/RecapDetails';

const ShareableRecap = ({ recap }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { posterRef, sharePoster } = usePosterShare(recap.season);
  return (
    <>
      <RecapPoster ref={posterRef} recap={recap} player={me} />
      <Button icon="share-variant" label={t('sharing.shareImage')} onPress={sharePoster} />
    </>
  );
};

const Recap = ({ recap, onChangeSeason }) => {
  const { t } = useTranslation();
  if (!recap.season) {
    return (
      <EmptyState
        icon="movie-open-star"
        title={t('cards.noGames')}
        body={t('cards.recap.emptyBody')}
        action={{ label: t('leagues.browse'), to: '/leagues' }}
      />
    );
  }
  const options = recap.seasons.map(value => ({ value, label: value }));
  return (
    <>
      <Pills label={t('cards.season')} options={options} value={recap.season} onChange={onChangeSeason} />
      <Columns sideFirst sideWidth={342} side={<ShareableRecap recap={recap} />}>
        <RecapDetails recap={recap} />
      </Columns>
    </>
  );
};

const RecapScreen = () => {
  const { t } = useTranslation();
  const [season, setSeason] = useParam('season');
  const read = useRecap(season);
  return (
    <Screen title={t('cards.recap.title')}>
      <Loaded read={read} skeleton={<Skeleton count={1} height={425} />}>
        {recap => <Recap recap={recap} onChangeSeason={setSeason} />}
      </Loaded>
    </Screen>
  );
};

export default RecapScreen;
