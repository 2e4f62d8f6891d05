import { createContext } from 'react';

/** Limits the font scale of every `AppText` below it, in an area that must stay low. */
export const FontScaleLimitContext = createContext(Infinity);
