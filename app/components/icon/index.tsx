import {MaterialDesignIcons, type MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {
    name: IconName;
    size?: number;
    color?: ThemeColor;

    /** An icon without a label is decorative, and hidden from screen readers. */
    label?: string;
};

export default function Icon({name, size = 24, color = 'secondaryText', label}: Props) {
    const theme = useTheme();
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={theme[color]}
            role='img'
            aria-label={label}
            aria-hidden={!label}
        />
    );
}
