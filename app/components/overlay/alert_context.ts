import {createContext, type ReactNode} from 'react';

/**
 * Renders an absolutely positioned alert, which each overlay below the provider repeats on top of its own content. The alert calls
 * `closeOverlay` before it opens a screen.
 */
export const AlertContext = createContext<(closeOverlay: () => void) => ReactNode>(() => null);
