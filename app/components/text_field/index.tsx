import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import BareInput, {type BareInputProps} from '@components/bare_input';
import Text from '@components/text';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {TYPOGRAPHY} from '@constants/typography';
import {useFontScale, useHasLargeText} from '@context/font_scale';
import {createStylesHook} from '@context/theme';
import {useAnnouncement} from '@hooks/announcement';

export type TextFieldProps = Omit<BareInputProps, 'onBlur' | 'onFocus' | 'style' | 'value'> & {
    label: string;
    value: string;
    error?: string;
    hint?: string;
    trailing?: ReactNode;
    onBlur?: () => void;
};

const LABEL_TOP = 4;

const useStyles = createStylesHook((theme) => ({
    container: {gap: 4},
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: theme.fieldBorder,
        borderRadius: RADIUS.control,
        backgroundColor: theme.surface,
    },
    focusedFrame: {borderColor: theme.link, outlineColor: theme.link, outlineStyle: 'solid', outlineWidth: 1},
    invalidFrame: {borderColor: theme.errorText, outlineColor: theme.errorText},
    label: {position: 'absolute', top: 11, left: 16, right: 16, pointerEvents: 'none'},
    floatingLabel: {top: LABEL_TOP},
    shortLabel: {right: MIN_TARGET_SIZE},
    input: {flex: 1, minHeight: 46, paddingHorizontal: 16, paddingBottom: 4},
    multilineInput: {minHeight: 64, paddingTop: 2, textAlignVertical: 'top'},
}));

export default function TextField({label, error, hint, trailing, placeholder, onBlur, ...props}: TextFieldProps) {
    const styles = useStyles();
    const fontScale = useFontScale();
    const [isFocused, setIsFocused] = useState(false);
    const isLabelAbove = useHasLargeText();
    const isLabelFloating = isFocused || props.value !== '';
    const paddingTop = LABEL_TOP + (isLabelAbove ? 0 : TYPOGRAPHY.caption.lineHeight * fontScale);
    useAnnouncement(error);

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View style={styles.container}>
            {isLabelAbove && (
                <Text
                    aria-hidden={true}
                    variant='secondary'
                >
                    {label}
                </Text>
            )}
            <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
                <BareInput
                    {...props}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error ?? hint}
                    placeholder={isFocused ? placeholder : undefined}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, props.multiline ? [styles.multilineInput, {marginTop: paddingTop}] : {paddingTop}]}
                />
                {!isLabelAbove && (
                    <View
                        aria-hidden={true}
                        style={[styles.label, isLabelFloating && styles.floatingLabel, Boolean(trailing) && styles.shortLabel]}
                    >
                        <Text
                            variant={isLabelFloating ? 'caption' : 'body'}
                            color='secondaryText'
                            numberOfLines={1}
                        >
                            {label}
                        </Text>
                    </View>
                )}
                {trailing}
            </View>
            {Boolean(error) && (
                <Text
                    role='alert'
                    variant='secondary'
                    color='errorText'
                >
                    {error}
                </Text>
            )}
            {!error && Boolean(hint) && (
                <Text
                    variant='caption'
                    color='secondaryText'
                >
                    {hint}
                </Text>
            )}
        </View>
    );
}
