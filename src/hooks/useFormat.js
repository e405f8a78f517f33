import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

/** @returns {ReturnType<typeof import('../utils/formatter').createFormatter>} */
export function useFormat() {
  return useContext(FormatContext);
}
