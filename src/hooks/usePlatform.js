import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the device adapters and settings that the entry point passed to `<App platform>`. */
export function usePlatform() {
  return useContext(PlatformContext);
}
