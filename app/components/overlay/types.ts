import type {ReactNode} from 'react';

export type OverlayProps = {

    /** The accessible name. */
    label: string;
    onClose: () => void;
    children: ReactNode;
};
