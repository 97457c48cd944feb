export const SensorControls = () => null;
