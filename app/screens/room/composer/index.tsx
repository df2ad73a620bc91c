import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {View, type TextInputInstance} from 'react-native';

import {sendTextMessage} from '@actions/local/messages';
import Banner from '@components/banner';
import BottomBar from '@components/bottom_bar';
import IconButton from '@components/icon_button';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useAction} from '@hooks/action';

import {useTypingReporter} from '../presence/typing_reporter';

import AddButton from './add_button';
import {useDraft} from './draft';
import MessageInput from './message_input';

import type {Room} from '@typings/rooms';

type Props = {
    room: Room;
    onQueued: () => void;
};

const useStyles = createStylesHook((theme) => ({
    error: {marginHorizontal: 12, marginTop: 8},
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: 4, padding: 8},
    input: {
        flex: 1,
        minHeight: MIN_TARGET_SIZE,
        maxHeight: 154,
        paddingHorizontal: 12,
        paddingVertical: 10,
        lineHeight: 22,
        borderWidth: 1,
        borderColor: theme.border,
        borderRadius: RADIUS.control,
        backgroundColor: theme.surface,
    },
    focusedInput: {borderColor: theme.link},
}));

export default function Composer({room, onQueued}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const inputRef = useRef<TextInputInstance>(null);
    const [text, setText] = useDraft(room.roomId);
    const [isFocused, setIsFocused] = useState(false);
    const {run, errorMessage, clearError} = useAction(sendTextMessage);
    const reportTyping = useTypingReporter(room.roomId);
    const isBlank = text.trim() === '';
    const placeholder = room.isEncrypted ?
            intl.formatMessage({id: 'composer.placeholder.encrypted', defaultMessage: 'Encrypted message'}) :
            intl.formatMessage({id: 'composer.placeholder.unencrypted', defaultMessage: 'Message (not encrypted)'});

    const changeText = (value: string) => {
        setText(value);
        reportTyping(value);
        clearError();
    };

    // The input clears before the message is stored, so that typing can continue. Refused text is restored.
    const sendMessage = async () => {
        if (isBlank) {
            return;
        }
        setText('');
        reportTyping('');
        inputRef.current?.focus();
        const {error} = await run(session, room.roomId, text);
        if (error) {
            setText((laterText) => text + laterText);
        } else {
            onQueued();
        }
    };

    return (
        <BottomBar>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                    style={styles.error}
                />
            )}
            <View style={styles.row}>
                <AddButton roomId={room.roomId} />
                <MessageInput
                    ref={inputRef}
                    aria-label={intl.formatMessage({id: 'composer.label', defaultMessage: 'Message'})}
                    placeholder={placeholder}
                    value={text}
                    onChangeText={changeText}
                    onSubmitEditing={sendMessage}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, isFocused && styles.focusedInput]}
                />
                <IconButton
                    icon='send'
                    variant='primary'
                    label={intl.formatMessage({id: 'composer.send', defaultMessage: 'Send'})}
                    disabled={isBlank}
                    onPress={sendMessage}
                />
            </View>
        </BottomBar>
    );
}
