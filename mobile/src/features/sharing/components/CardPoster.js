import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components';
import { colors, pinnieColors } from '../../../theme/theme';
import { formatLevel } from '../../cards/cardText';
import CareerFigures from '../../cards/components/CareerFigures';
import StyleTags from '../../cards/components/StyleTags';
import Poster from './Poster';
import PosterPinnie from './PosterPinnie';

const CardPoster = ({ ref, card }) => {
  const { t } = useTranslation();
  const color = pinnieColors[card.jerseyColor];
  const awardCounts = [
    card.trophyCount > 0 && t('sharing.trophyCount', { count: card.trophyCount }),
    card.achievementCount > 0 && t('sharing.achievementCount', { count: card.achievementCount }),
  ];
  return (
    <Poster ref={ref} isFilled color={color} eyebrow={formatLevel(card.xp)}>
      <PosterPinnie label={card.jerseyNumber} size={132} fill={colors.ground} labelColor={color} />
      <Stack gap="none" align="center">
        <Text variant="display" tone="onAccent" align="center">
          {card.displayName}
        </Text>
        <Text variant="strong" tone="onAccent" align="center">
          {awardCounts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <StyleTags tags={card.tags.slice(0, 2)} color={color} />
      <CareerFigures totals={card} isOnColor />
    </Poster>
  );
};

export default CardPoster;
