const PickCard = () => null;

export default PickCard;
