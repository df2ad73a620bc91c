import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {askToJoin, joinRoomByAddress, leaveRoom} from '@actions/remote/rooms';
import Avatar from '@components/avatar';
import Banner from '@components/banner';
import Button from '@components/button';
import Tag from '@components/tag';
import Text from '@components/text';
import {useHasLargeText} from '@context/font_scale';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useAction} from '@hooks/action';
import {formatMemberCount} from '@i18n/room_text';

import type {Membership} from '@chancery/protocol/events';
import type {DirectoryRoom} from '@typings/room_details';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

type Props = {
    room: DirectoryRoom;
    membership: Membership;
    onOpen: (roomId: string) => void;
};

type Command = 'open' | 'join' | 'knock' | 'withdraw';

const COMMAND_MESSAGES = defineMessages<Command>({
    open: {id: 'room_directory.open', defaultMessage: 'Open'},
    join: {id: 'room_directory.join', defaultMessage: 'Join'},
    knock: {id: 'room_directory.knock', defaultMessage: 'Ask to join'},
    withdraw: {id: 'room_directory.withdraw', defaultMessage: 'Withdraw'},
});

const MEMBERSHIP_MESSAGES = defineMessages<Exclude<Membership, 'leave'>>({
    join: {id: 'room_directory.joined', defaultMessage: 'Joined'},
    invite: {id: 'room_directory.invited', defaultMessage: "You're invited"},
    knock: {id: 'room_directory.requested', defaultMessage: 'Request sent'},
    ban: {id: 'room_directory.banned', defaultMessage: "You're banned"},
});

const ACTIONS = {join: joinRoomByAddress, knock: askToJoin, withdraw: leaveRoom};

const useStyles = createStylesHook((theme) => ({
    row: {gap: 8, marginHorizontal: 16, paddingVertical: 12, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
    content: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end', gap: 12},
    texts: {flex: 1, gap: 2},
    largeTexts: {minWidth: '75%'},
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, minHeight: 20},
    button: {minWidth: 72, maxWidth: '40%'},
}));

function selectCommand({joinRule}: DirectoryRoom, membership: Membership): Command {
    if (membership === 'join') {
        return 'open';
    }
    if (membership === 'invite' || joinRule === 'public') {
        return 'join';
    }
    return membership === 'knock' ? 'withdraw' : 'knock';
}

function runCommand(session: SessionContext, roomId: string, command: keyof typeof ACTIONS): Promise<ActionResult<unknown>> {
    return ACTIONS[command](session, roomId);
}

export default function DirectoryRow({room, membership, onOpen}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(runCommand);
    const name = room.name ?? intl.formatMessage({id: 'room_directory.unnamed', defaultMessage: 'Unnamed room'});
    const command = selectCommand(room, membership);
    const label = intl.formatMessage(COMMAND_MESSAGES[command]);

    const handlePress = async () => {
        if (command === 'open') {
            onOpen(room.roomId);
            return;
        }
        const {error} = await run(session, room.roomId, command);
        if (command === 'join' && !error) {
            onOpen(room.roomId);
        }
    };

    return (
        <View
            style={styles.row}
            testID='room_directory.row'
        >
            <View style={styles.content}>
                <Avatar
                    name={name}
                    avatarUrl={room.avatarUrl}
                    size={48}
                />
                <View style={[styles.texts, hasLargeText && styles.largeTexts]}>
                    <Text
                        color='headerText'
                        numberOfLines={2}
                    >
                        {name}
                    </Text>
                    {room.topic !== undefined && (
                        <Text
                            variant='secondary'
                            color='secondaryText'
                            numberOfLines={2}
                        >
                            {room.topic}
                        </Text>
                    )}
                    <View style={styles.facts}>
                        <Text
                            variant='caption'
                            color='secondaryText'
                        >
                            {formatMemberCount(intl, room.memberCount)}
                        </Text>
                        {membership !== 'leave' && <Tag label={intl.formatMessage(MEMBERSHIP_MESSAGES[membership])} />}
                    </View>
                </View>
                {membership !== 'ban' && (
                    <Button
                        variant={command === 'join' || command === 'knock' ? 'primary' : 'secondary'}
                        size='compact'
                        label={label}
                        aria-label={`${label}, ${name}`}
                        isLoading={isPending}
                        onPress={handlePress}
                        style={!hasLargeText && styles.button}
                    />
                )}
            </View>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </View>
    );
}
