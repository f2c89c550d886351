import { useTranslation } from 'react-i18next';
import { Grid, Section } from '../../../components';
import { usePlayerAwards } from '../awardsApi';
import TrophyTile from './TrophyTile';

const TROPHY_COUNT = 2;

const LatestTrophies = ({ userId }) => {
  const { t } = useTranslation();
  const trophies = usePlayerAwards(userId).data?.trophies.slice(0, TROPHY_COUNT) ?? [];
  if (!trophies.length) return null;
  return (
    <Section title={t('awards.latestTrophies', { count: trophies.length })}>
      <Grid columns={trophies.length}>
        {trophies.map(trophy => (
          <TrophyTile key={trophy.id} trophy={trophy} />
        ))}
      </Grid>
    </Section>
  );
};

export default LatestTrophies;
