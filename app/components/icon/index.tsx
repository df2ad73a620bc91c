import {createIconSet} from '@react-native-vector-icons/common';

import glyphMap from '@assets/fonts/icons.json';
import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

/** The font holds only the Material Design Icons in use. After writing the name of another one, run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

type Props = {
    name: IconName;
    size?: number;
    color?: ThemeColor;

    /** An icon without a label is decorative, and hidden from screen readers. */
    label?: string;
};

const Glyph = createIconSet(glyphMap, {postScriptName: 'MaterialDesignIcons', fontFileName: 'MaterialDesignIcons.ttf'});

export default function Icon({name, size = 24, color = 'secondaryText', label}: Props) {
    const theme = useTheme();
    return (
        <Glyph
            name={name}
            size={size}
            color={theme[color]}
            role='img'
            aria-label={label}
            aria-hidden={!label}
        />
    );
}
