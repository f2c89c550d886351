const GameStory = () => null;

export default GameStory;
