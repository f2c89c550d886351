const LeaguePick = () => null;

export default LeaguePick;
