const UnlockCelebration = () => null;

export default UnlockCelebration;
