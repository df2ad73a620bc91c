import {createRequiredContext} from '@context/required_context';

import type {ThemeColor} from '@constants/theme';
import type {TextProps} from 'react-native';

export type TextOptions = {
    roomId: string;
    isOwn: boolean;
    color: ThemeColor;
    onLongPress: TextProps['onLongPress'];
    showsSpoilers: boolean;
    revealSpoilers: () => void;
    openLink: (url: string, label: string) => Promise<void>;
};

export const [TextContext, useTextOptions] = createRequiredContext<TextOptions>('TextContext');
