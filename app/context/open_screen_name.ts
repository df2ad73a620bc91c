import {createContext} from 'react';

/** Inside the sidebar, the name of the screen that is open beside it: `Home` if there is no other. Undefined elsewhere. */
export const OpenScreenNameContext = createContext<string | undefined>(undefined);
