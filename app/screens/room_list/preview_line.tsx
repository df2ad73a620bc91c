import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import SendStateIcon from '@components/send_state_icon';
import Text from '@components/text';
import {useSession} from '@context/session';
import {formatExcerpt} from '@i18n/message_text';
import {formatInvitation} from '@i18n/room_text';

import type {RoomListRow} from '@typings/rooms';

type Props = {
    room: RoomListRow;
};

const MAX_SENDER_LENGTH = 16;

const styles = StyleSheet.create({
    line: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4},
    text: {flexShrink: 1},
});

function shortenName(name: string): string {
    const characters = Array.from(name);
    return characters.length > MAX_SENDER_LENGTH ? `${characters.slice(0, MAX_SENDER_LENGTH - 1).join('').trimEnd()}…` : name;
}

function formatPreview(intl: IntlShape, room: RoomListRow, isDeviceVerified: boolean): string {
    if (room.membership === 'invite') {
        return formatInvitation(intl, room);
    }
    if (room.membership === 'knock') {
        return intl.formatMessage({id: 'room_list.preview.knock', defaultMessage: 'You asked to join'});
    }
    if (!room.preview) {
        return intl.formatMessage({id: 'room_list.preview.none', defaultMessage: 'No messages yet'});
    }

    const {content, sender, isOwn} = room.preview;
    const text = content.kind === 'undecryptable' && isDeviceVerified ?
            intl.formatMessage({id: 'room_list.preview.encrypted', defaultMessage: 'Encrypted message'}) :
            formatExcerpt(intl, room.preview);
    if (content.kind === 'emote' || (room.isDirect && !isOwn)) {
        return text;
    }
    return isOwn ?
            intl.formatMessage({id: 'room_list.preview.own', defaultMessage: 'You: {text}'}, {text}) :
            intl.formatMessage({id: 'room_list.preview.other', defaultMessage: '{name}: {text}'}, {name: shortenName(sender.displayName), text});
}

export default function PreviewLine({room}: Props) {
    const intl = useIntl();
    const {store, voice} = useSession();
    const isDeviceVerified = useStore(store, ({trust}) => trust?.isVerified === true);
    const hasVoiceDraft = useStore(voice.recording.store, ({drafts}) => drafts.get(room.roomId) !== undefined);
    const text = hasVoiceDraft ?
            intl.formatMessage({id: 'room_list.preview.voice_draft', defaultMessage: 'Voice message not sent yet'}) :
            formatPreview(intl, room, isDeviceVerified);
    const sendState = room.preview?.sendState ?? 'sent';

    return (
        <View style={styles.line}>
            {sendState !== 'sent' && (
                <SendStateIcon
                    state={sendState}
                    color={sendState === 'failed' ? 'errorText' : 'secondaryText'}
                />
            )}
            <Text
                variant='secondary'
                color={hasVoiceDraft ? 'errorText' : 'secondaryText'}
                numberOfLines={1}
                style={styles.text}
            >
                {text}
            </Text>
        </View>
    );
}
