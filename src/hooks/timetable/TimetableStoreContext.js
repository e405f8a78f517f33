import { createContext } from 'react';

export const TimetableStoreContext = createContext(null);
