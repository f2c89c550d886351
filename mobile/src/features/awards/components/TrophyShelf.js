const TrophyShelf = () => null;

export default TrophyShelf;
