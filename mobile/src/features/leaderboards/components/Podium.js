const Podium = () => null;

export default Podium;
