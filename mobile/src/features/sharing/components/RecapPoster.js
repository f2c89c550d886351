import { useTranslation } from 'react-i18next';
import { Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { pinnieColors } from '../../../theme/theme';
import AwardEmblem from '../../awards/components/AwardEmblem';
import { sortByPrestige } from '../../awards/sortAwards';
import CareerFigures from '../../cards/components/CareerFigures';
import { useSports } from '../../sports/sportsApi';
import Poster from './Poster';
import PosterPinnie from './PosterPinnie';

const MAX_EMBLEMS = 5;

const RecapPoster = ({ ref, recap, player }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();
  const color = pinnieColors[player.jerseyColor];
  const awards = sortByPrestige(recap.awards).slice(0, MAX_EMBLEMS);
  const eyebrow = t(recap.isComplete ? 'sharing.recap' : 'sharing.recapSoFar', { season: recap.season });
  return (
    <Poster ref={ref} color={color} eyebrow={eyebrow}>
      <PosterPinnie label={player.jerseyNumber} color={player.jerseyColor} size={56} />
      <Stack gap="none" align="center">
        <Text variant="figure" align="center">
          {player.displayName}
        </Text>
        <Text variant="score" color={color}>
          {format.record(recap)}
        </Text>
        <Text tone="muted" align="center">
          {recap.sports.map(key => sports.get(key).name).join(' · ')}
        </Text>
      </Stack>
      <CareerFigures totals={recap} />
      <Row>
        {awards.map(award => (
          <AwardEmblem key={award.id} award={award} size={48} />
        ))}
      </Row>
    </Poster>
  );
};

export default RecapPoster;
