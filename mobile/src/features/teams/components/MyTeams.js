const MyTeams = () => null;

export default MyTeams;
