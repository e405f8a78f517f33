import { createContext } from 'react';

export const RealtimeClientContext = createContext(null);
