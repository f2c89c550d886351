import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components';
import { colors } from '../../../theme/theme';
import AwardEmblem from '../../awards/components/AwardEmblem';
import Poster from './Poster';

/** An achievement, honor or trophy. `caption` is a line under `holderName`. */
const AwardPoster = ({ ref, award, holderName, caption }) => {
  const { t } = useTranslation();
  const isTrophy = award.kind === 'trophy';
  return (
    <Poster ref={ref} eyebrow={t(`sharing.eyebrows.${award.kind}`)} color={colors[award.tier]}>
      <AwardEmblem award={award} size={isTrophy ? 170 : 132} />
      <Stack gap="xs" align="center">
        <Text variant="display" align="center">
          {isTrophy ? award.teamName : award.title}
        </Text>
        <Text tone="muted" align="center">
          {award.leagueName ? `${award.leagueName} · ${award.season}` : award.description}
        </Text>
      </Stack>
      <Stack gap="none" align="center">
        {Boolean(holderName) && (
          <Text variant="heading" tone="accent" align="center">
            {holderName}
          </Text>
        )}
        <Text variant="caption" tone="muted" align="center">
          {caption}
        </Text>
      </Stack>
    </Poster>
  );
};

export default AwardPoster;
