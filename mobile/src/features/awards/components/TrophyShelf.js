import { useTranslation } from 'react-i18next';
import { PagedList, Section } from '../../../components';
import { useTrophies } from '../awardsApi';
import AwardGrid from './AwardGrid';
import TrophyTile from './TrophyTile';

const TrophyShelf = ({ teamId, groupId }) => {
  const { t } = useTranslation();
  const list = useTrophies({ teamId, groupId });
  if (!list.items.length) return null;
  const tiles = list.items.map(trophy => <TrophyTile key={trophy.gameId} trophy={trophy} />);
  return (
    <Section title={t('awards.trophies')}>
      <PagedList list={list}>{() => (tiles.length > 1 ? <AwardGrid>{tiles}</AwardGrid> : tiles)}</PagedList>
    </Section>
  );
};

export default TrophyShelf;
