import { createContext, useContext } from 'react';

const Device = createContext(null);

export function DeviceProvider({ device, children }) {
  return <Device value={device}>{children}</Device>;
}

/** The device services that were handed to `createApp`. */
export const useDevice = () => useContext(Device);
