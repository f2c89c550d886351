const FreeAgentsCard = () => null;

export default FreeAgentsCard;
