import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Avatar from '@components/avatar';
import Icon from '@components/icon';
import PersonName from '@components/person_name';
import Text from '@components/text';
import KeySupplierNote from '@encryption/history_sharing/components/key_supplier_note';
import SenderShield from '@encryption/identities/components/sender_shield';
import {useMessageCompletion} from '@hooks/message_completion';

import MessageToolbar from '../message_actions/toolbar';

import Bubble from './bubble';
import Reactions from './reactions';
import SendNotice from './send_notice';

import type {MessageItem} from '@typings/timeline';

type Props = {
    message: MessageItem;
    roomId: string;
    startsGroup: boolean;
    showsSenderName: boolean;
};

const AVATAR_SIZE = 32;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 10, paddingStart: 12, paddingEnd: 16, paddingTop: 4},
    groupStart: {paddingTop: 16},
    ownRow: {justifyContent: 'flex-end'},
    avatar: {width: AVATAR_SIZE},
    column: {flexShrink: 1, alignItems: 'flex-start', width: '80%', maxWidth: 640, gap: 4},
    ownColumn: {alignItems: 'flex-end'},
    bubbleFrame: {maxWidth: '100%'},
    warning: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

export default function Message({message, roomId, startsGroup, showsSenderName}: Props) {
    const intl = useIntl();
    const {isOwn, sender, txnId} = message;
    const [isHovered, setIsHovered] = useState(false);
    useMessageCompletion(roomId, message.eventId ?? message.key, message);

    return (
        <View
            role='article'
            aria-label={sender.displayName}
            onPointerEnter={({nativeEvent}) => setIsHovered(nativeEvent.pointerType === 'mouse')}
            onPointerLeave={() => setIsHovered(false)}
            style={[styles.row, startsGroup && styles.groupStart, isOwn && styles.ownRow]}
            testID='room.message'
        >
            {!isOwn && (
                <View style={styles.avatar}>
                    {startsGroup && (
                        <Avatar
                            name={sender.displayName}
                            avatarUrl={sender.avatarUrl}
                            size={AVATAR_SIZE}
                        />
                    )}
                </View>
            )}
            <View style={[styles.column, isOwn && styles.ownColumn]}>
                {startsGroup && showsSenderName && !isOwn && (
                    <PersonName
                        person={sender}
                        variant='captionStrong'
                        color='secondaryText'
                    />
                )}
                <View style={styles.bubbleFrame}>
                    <SenderShield message={message}>
                        <Bubble
                            roomId={roomId}
                            message={message}
                            hasTail={startsGroup}
                        />
                    </SenderShield>
                    {message.content.kind !== 'redacted' && (
                        <MessageToolbar
                            message={message}
                            isHovered={isHovered}
                        />
                    )}
                </View>
                {message.reactions.length > 0 && <Reactions message={message} />}
                {message.keySupplier && <KeySupplierNote supplier={message.keySupplier} />}
                {message.isUnencrypted && (
                    <View style={styles.warning}>
                        <Icon
                            name='lock-open-alert-outline'
                            size={14}
                            color='errorText'
                        />
                        <Text
                            variant='caption'
                            color='errorText'
                        >
                            {intl.formatMessage({id: 'message.unencrypted', defaultMessage: 'Not encrypted'})}
                        </Text>
                    </View>
                )}
                {txnId !== undefined && (
                    <SendNotice
                        roomId={roomId}
                        txnId={txnId}
                        status={message.sendStatus}
                    />
                )}
            </View>
        </View>
    );
}
