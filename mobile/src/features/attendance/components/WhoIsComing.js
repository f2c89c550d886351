const WhoIsComing = () => null;

export default WhoIsComing;
