import { createContext } from 'react';

/** Limits the font scale of every `AppText` below it, in an area that cannot scroll. */
export const FontScaleLimitContext = createContext(Infinity);
