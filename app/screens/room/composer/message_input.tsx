import BareInput from '@components/bare_input';

import type {MessageInputProps} from './types';

/** On phones a multiline input grows with its text, and the return key inserts a line break. */
export default function MessageInput({onCommandKey, ...props}: MessageInputProps) {
    return (
        <BareInput
            {...props}
            multiline={true}
            submitBehavior='newline'
        />
    );
}
