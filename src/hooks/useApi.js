import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** @returns {import('axios').AxiosInstance} */
export function useApi() {
  return useContext(ApiContext);
}
