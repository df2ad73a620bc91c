import {createRequiredContext} from '@context/required_context';

export type TextOptions = {
    roomId: string;
    isOwn: boolean;
    showsSpoilers: boolean;
    revealSpoilers: () => void;
    openLink: (url: string, label: string) => Promise<void>;
};

export const [TextContext, useTextOptions] = createRequiredContext<TextOptions>('TextContext');

export function useTextColor() {
    return useTextOptions().isOwn ? 'ownBubbleText' : 'headerText';
}
