import {createContext, type ReactNode} from 'react';

/** An absolutely positioned element that must stay usable, so each overlay below the provider repeats it on top of its own content. */
export const AlertContext = createContext<ReactNode>(null);
