import {useEffect, useImperativeHandle, useRef, useState, type Ref} from 'react';
import {useIntl} from 'react-intl';
import {View, type TextInputInstance} from 'react-native';

import BareInput from '@components/bare_input';
import Icon from '@components/icon';
import IconButton from '@components/icon_button';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';

type Props = {
    label: string;
    value: string;
    onChangeText: (value: string) => void;
    autoFocus?: boolean;
    ref?: Ref<Pick<TextInputInstance, 'focus'>>;
};

const useStyles = createStylesHook((theme) => ({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: 12,
        borderWidth: 1,
        borderColor: theme.fieldBorder,
        borderRadius: RADIUS.menu,
        backgroundColor: theme.surface,
    },
    focusedFrame: {outlineColor: theme.link, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2},
    input: {flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8},
}));

export default function SearchField({label, value, onChangeText, autoFocus = false, ref}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const inputRef = useRef<TextInputInstance>(null);
    const [isFocused, setIsFocused] = useState(false);
    useImperativeHandle(ref, () => ({focus: () => inputRef.current?.focus()}), []);

    // An effect runs after a closing menu has restored focus to its button. The input's `autoFocus` prop applies before that.
    useEffect(() => {
        if (autoFocus) {
            inputRef.current?.focus();
        }
    }, [autoFocus]);

    const clearValue = () => {
        onChangeText('');
        inputRef.current?.focus();
    };

    return (
        <View style={[styles.frame, isFocused && styles.focusedFrame]}>
            <Icon
                name='magnify'
                size={20}
            />
            <BareInput
                ref={inputRef}
                role='searchbox'
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoCapitalize='none'
                autoComplete='off'
                autoCorrect={false}
                enterKeyHint='search'
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon='close'
                    variant='muted'
                    label={intl.formatMessage({id: 'search_field.clear', defaultMessage: 'Clear search'})}
                    onPress={clearValue}
                />
            )}
        </View>
    );
}
