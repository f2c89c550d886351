const ShareScoreButton = () => null;

export default ShareScoreButton;
