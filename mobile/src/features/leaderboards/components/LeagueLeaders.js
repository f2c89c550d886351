const LeagueLeaders = () => null;

export default LeagueLeaders;
