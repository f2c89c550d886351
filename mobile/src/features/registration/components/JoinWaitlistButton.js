const JoinWaitlistButton = () => null;

export default JoinWaitlistButton;
