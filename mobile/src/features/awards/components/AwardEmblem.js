import AchievementBadge from './AchievementBadge';
import HonorMedal from './HonorMedal';
import Trophy from './Trophy';

const AwardEmblem = ({ award: { kind, sport, icon, tier }, size }) => {
  if (kind === 'trophy') return <Trophy sport={sport} size={size} />;
  const Emblem = kind === 'honor' ? HonorMedal : AchievementBadge;
  return <Emblem icon={icon} tier={tier} size={size} />;
};

export default AwardEmblem;
