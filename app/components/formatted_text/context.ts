import {createRequiredContext} from '@context/required_context';

import type {ThemeColor} from '@constants/theme';

export type TextOptions = {
    roomId: string;
    isOwn: boolean;
    color: ThemeColor;
    showsSpoilers: boolean;
    revealSpoilers: () => void;
    openLink: (url: string, label: string) => Promise<void>;
};

export const [TextContext, useTextOptions] = createRequiredContext<TextOptions>('TextContext');
