import {useEffect, useRef, useState} from 'react';
import {defineMessage, defineMessages, useIntl} from 'react-intl';

import Banner from '@components/banner';
import BottomBar from '@components/bottom_bar';
import IconButton from '@components/icon_button';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {createStylesHook} from '@context/theme';
import {ERROR_MESSAGES} from '@i18n/error_messages';
import VoiceComposer from '@voice/components/voice_composer';

import {useTypingReporter} from '../presence/typing_reporter';

import AddButton from './add_button';
import {useComposition} from './composition';
import {useMentionAutocomplete} from './mention_autocomplete';
import MessageInput from './message_input';
import SuggestionList from './suggestion_list';
import TargetBar from './target_bar';

import type {Room} from '@typings/rooms';
import type {TextInputInstance} from 'react-native';

type Props = {
    room: Room;
};

const SEND_ERROR_MESSAGES: typeof ERROR_MESSAGES = {
    ...ERROR_MESSAGES,
    too_large: defineMessage({id: 'composer.error.too_large', defaultMessage: 'This message is too long. Shorten it, or send it in parts.'}),
};

const SUBMIT_MESSAGES = defineMessages({
    send: {id: 'composer.send', defaultMessage: 'Send'},
    save: {id: 'composer.save', defaultMessage: 'Save'},
});

const useStyles = createStylesHook((theme) => ({
    error: {marginHorizontal: 12, marginTop: 8},
    input: {
        flex: 1,
        minHeight: MIN_TARGET_SIZE,
        maxHeight: 154,
        marginEnd: 4,
        paddingHorizontal: 12,
        paddingVertical: 10,
        lineHeight: 22,
        borderWidth: 1,
        borderColor: theme.fieldBorder,
        borderRadius: RADIUS.control,
        backgroundColor: theme.surface,
    },
    focusedInput: {borderColor: theme.link, outlineColor: theme.link, outlineWidth: 1},
}));

export default function Composer({room}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const inputRef = useRef<TextInputInstance>(null);
    const {composed, target, isEditing, errorCode, setComposed, clearTarget, sendComposed} = useComposition(room.roomId);
    const autocomplete = useMentionAutocomplete(room.roomId, composed, (completed) => {
        setComposed(completed);
        inputRef.current?.focus();
    });
    const [isFocused, setIsFocused] = useState(false);
    const reportTyping = useTypingReporter(room.roomId);
    const isBlank = composed.text.trim() === '';
    const placeholder = room.isEncrypted ?
            intl.formatMessage({id: 'composer.placeholder.encrypted', defaultMessage: 'Encrypted message'}) :
            intl.formatMessage({id: 'composer.placeholder.unencrypted', defaultMessage: 'Message (not encrypted)'});

    const targetKey = target?.message.key;
    useEffect(() => {
        if (targetKey !== undefined) {
            inputRef.current?.focus();
        }
    }, [targetKey, isEditing]);

    const changeText = (text: string) => {
        setComposed({text, mentions: text === '' ? [] : composed.mentions});
        reportTyping(text);
    };

    const handleCommandKey = (key: string) => {
        if (autocomplete.handleKey(key)) {
            return true;
        }
        if (key === 'Escape') {
            clearTarget();
        }
        return false;
    };

    const sendMessage = async () => {
        if (!isBlank) {
            reportTyping('');
            inputRef.current?.focus();
            await sendComposed();
        }
    };

    const submitButton = (
        <IconButton
            icon={isEditing ? 'check' : 'send'}
            variant='primary'
            label={intl.formatMessage(isEditing ? SUBMIT_MESSAGES.save : SUBMIT_MESSAGES.send)}
            disabled={isBlank}
            onPress={sendMessage}
        />
    );

    return (
        <BottomBar>
            <SuggestionList {...autocomplete.listProps} />
            {errorCode !== undefined && (
                <Banner
                    tone='error'
                    message={intl.formatMessage(SEND_ERROR_MESSAGES[errorCode])}
                    style={styles.error}
                />
            )}
            {target && (
                <TargetBar
                    target={target}
                    onCancel={clearTarget}
                />
            )}
            <VoiceComposer
                roomId={room.roomId}
                quotedMessage={target?.message}
                isEditing={isEditing}
                textSubmitButton={isEditing || composed.text !== '' ? submitButton : undefined}
                onSent={clearTarget}
            >
                <AddButton roomId={room.roomId} />
                <MessageInput
                    {...autocomplete.inputProps}
                    ref={inputRef}
                    aria-label={intl.formatMessage({id: 'composer.label', defaultMessage: 'Message'})}
                    placeholder={placeholder}
                    maxFontSizeMultiplier={composed.text === '' ? MAX_BAR_FONT_SCALE : undefined}
                    value={composed.text}
                    onChangeText={changeText}
                    onSubmitEditing={sendMessage}
                    onCommandKey={handleCommandKey}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, isFocused && styles.focusedInput]}
                />
            </VoiceComposer>
        </BottomBar>
    );
}
