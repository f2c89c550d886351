import { sumMismatch } from '@pinnie/rules/sports';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useSports } from '../../sports/sportsApi';

/** Warns when the points in `team`'s stat lines differ from `score`. It never blocks a save. */
const SumWarning = ({ sportKey, team, lines, score }) => {
  const { t } = useTranslation();
  const sport = useSports().get(sportKey);
  const teamLines = lines.filter(line => line.teamId === team.id);
  const total = sumMismatch(sport, teamLines, score);
  if (total === null) return null;
  return (
    <Banner
      role="status"
      title={t('games.sumWarning', { team: team.name, total, score })}
      body={t('games.sumWarningBody')}
    />
  );
};

export default SumWarning;
