import {TextInput, type TextInputInstance, type TextInputProps} from 'react-native';

import {TYPOGRAPHY} from '@constants/typography';
import {useScaledTextStyle} from '@context/font_scale';
import {createStylesHook, useTheme} from '@context/theme';

import type {Ref} from 'react';

export type BareInputProps = TextInputProps & {
    ref?: Ref<TextInputInstance>;
};

const useStyles = createStylesHook((theme) => ({
    input: {minWidth: 0, color: theme.text, fontSize: TYPOGRAPHY.body.fontSize, outlineStyle: 'solid', outlineWidth: 0},
}));

/** A themed text input without a frame. Its container must indicate focus. */
export default function BareInput({style, ...props}: BareInputProps) {
    const styles = useStyles();
    const theme = useTheme();
    const scaledStyle = useScaledTextStyle([styles.input, style], props);
    return (
        <TextInput
            {...props}
            placeholderTextColor={theme.secondaryText}
            cursorColor={theme.link}
            style={scaledStyle}
        />
    );
}
