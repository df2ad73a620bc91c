import type {ComposerTarget} from '@typings/timeline';
import type {ComposedText} from '@utils/markup/types';

export type Draft = {

    /** The new message, which is set aside during an edit. */
    message: ComposedText;
    target?: ComposerTarget;

    /** Set once the text of the edited message has been changed. */
    edit?: ComposedText & {messageId: string};
};
