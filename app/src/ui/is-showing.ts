import { createContext } from 'react';

/** False on a screen that the navigator has covered with another. */
export const IsShowingContext = createContext(true);
