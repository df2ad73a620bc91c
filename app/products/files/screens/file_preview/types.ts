import type {AttachmentContent, MessageItem} from '@typings/timeline';

export type AttachmentMessage = MessageItem & {content: AttachmentContent};
