const NearestAchievement = () => null;

export default NearestAchievement;
