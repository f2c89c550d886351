const FollowButton = () => null;

export default FollowButton;
