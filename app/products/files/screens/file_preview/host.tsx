import {useState, type ReactNode} from 'react';

import {createRequiredContext} from '@context/required_context';
import {isVisualAttachment} from '@files/utils/thumbnail';

import FilePreview from '.';

import type {AttachmentMessage} from './types';
import type {TimelineItem} from '@typings/timeline';

type Props = {
    items: TimelineItem[];
    children: ReactNode;
};

const [PreviewContext, useOpenFilePreview] = createRequiredContext<(messageKey: string) => void>('PreviewContext');

export {useOpenFilePreview};

function isAttachmentMessage(item: TimelineItem): item is AttachmentMessage {
    return item.kind === 'message' && item.content.kind === 'attachment';
}

/** Shows the attachments among `items` outside their rows, which a list may recycle. The preview closes if its message is deleted. */
export default function FilePreviewHost({items, children}: Props) {
    const [messageKey, setMessageKey] = useState<string>();
    const messages = items.filter(isAttachmentMessage);
    const message = messages.find(({key}) => key === messageKey);
    const gallery = messages.filter(({content}) => isVisualAttachment(content.attachment));

    return (
        <PreviewContext value={setMessageKey}>
            {children}
            {message && (
                <FilePreview
                    message={message}
                    gallery={gallery.includes(message) ? gallery : [message]}
                    onSelect={({key}) => setMessageKey(key)}
                    onClose={() => setMessageKey(undefined)}
                />
            )}
        </PreviewContext>
    );
}
