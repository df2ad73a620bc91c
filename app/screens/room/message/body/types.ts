import type {ThemeColor} from '@constants/theme';
import type {MessageContent, MessageItem} from '@typings/timeline';

export type BodyProps<Content = MessageContent> = {
    roomId: string;
    message: MessageItem;
    content: Content;

    /** Text colours with sufficient contrast on the message's bubble. */
    textColor: ThemeColor;
    mutedColor: ThemeColor;
};
