export const MediaControls = () => null;
