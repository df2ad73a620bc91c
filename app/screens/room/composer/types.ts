import type {BareInputProps} from '@components/bare_input';
import type {RefObject} from 'react';
import type {TextInputInstance} from 'react-native';

export type MessageInputProps = Omit<BareInputProps, 'onSubmitEditing' | 'ref'> & {
    ref: RefObject<TextInputInstance | null>;
    onSubmitEditing: () => void;

    /** Receives the keys that are pressed in a browser. Returns true if it has consumed `key`. */
    onCommandKey: (key: string) => boolean;
};
