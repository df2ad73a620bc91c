import {useEffect, useLayoutEffect} from 'react';
import {useWindowDimensions} from 'react-native';

import BareInput from '@components/bare_input';
import {useFontScale} from '@context/font_scale';

import type {MessageInputProps} from './types';
import type {TextInputKeyPressEvent} from 'react-native';

// Safari ends a composition before the keydown that confirms it, and identifies that event only by this code.
const IME_KEY_CODE = 229;

function isCommandKey(event: unknown): boolean {
    return event instanceof KeyboardEvent && !event.shiftKey && !event.isComposing && event.keyCode !== IME_KEY_CODE;
}

function fitHeightToContent(textArea: HTMLElement): void {
    const borderHeight = textArea.offsetHeight - textArea.clientHeight;
    textArea.style.height = '0';
    textArea.style.height = `${textArea.scrollHeight + borderHeight}px`;
}

export default function MessageInput({ref, onSubmitEditing, onCommandKey, ...props}: MessageInputProps) {
    const {width} = useWindowDimensions();
    const fontScale = useFontScale();
    useLayoutEffect(() => {
        if (ref.current instanceof HTMLElement) {
            fitHeightToContent(ref.current);
        }
    }, [ref, props.value, props.placeholder, width, fontScale]);

    // On a touch screen, focus would open the keyboard over the conversation.
    useEffect(() => {
        if (!matchMedia('(pointer: coarse)').matches) {
            ref.current?.focus();
        }
    }, [ref]);

    const handleKeyPress = (event: TextInputKeyPressEvent) => {
        const {key} = event.nativeEvent;
        if (!isCommandKey(event.nativeEvent)) {
            return;
        }
        if (onCommandKey(key)) {
            event.preventDefault();
        } else if (key === 'Enter') {
            event.preventDefault();
            onSubmitEditing();
        }
    };

    return (
        <BareInput
            {...props}
            ref={ref}
            multiline={true}
            onKeyPress={handleKeyPress}
        />
    );
}
