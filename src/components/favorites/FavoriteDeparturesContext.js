import { createContext } from 'react';

/** The departures of each favorite stop, by stop id. As context, an update skips the rest of each row. */
export const FavoriteDeparturesContext = createContext({});
