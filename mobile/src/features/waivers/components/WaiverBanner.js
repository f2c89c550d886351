const WaiverBanner = () => null;

export default WaiverBanner;
