const BlockedTimesCard = () => null;

export default BlockedTimesCard;
