export const TrustControls = () => null;
