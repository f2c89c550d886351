const SuspensionBanner = () => null;

export default SuspensionBanner;
