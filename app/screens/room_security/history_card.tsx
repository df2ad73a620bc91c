import {defineMessages, useIntl} from 'react-intl';

import {changeHistoryVisibility} from '@actions/remote/room_settings';
import ChoiceCard, {type Choice} from '@components/choice_card';
import {useSession} from '@context/session';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {HistoryVisibility} from '@chancery/protocol/events';
import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
};

const NOTES = defineMessages({
    unencrypted: {id: 'room_security.history.note', defaultMessage: 'A change applies only to messages sent after it.'},
    encrypted: {id: 'room_security.history.encrypted_note', defaultMessage: 'A change applies only to messages sent after it. The keys to earlier encrypted messages come with an invitation, so people who join without one read only new messages.'},
});

export default function HistoryCard({details: {room, settings, permissions: {canChangeHistoryVisibility}}}: Props) {
    const intl = useIntl();
    const session = useSession();
    const scopeNote = room.isEncrypted ? NOTES.encrypted : NOTES.unencrypted;
    const choices: Array<Choice<HistoryVisibility>> = [
        {
            value: 'joined',
            icon: 'login',
            label: intl.formatMessage({id: 'room_security.history.joined', defaultMessage: 'Members, since they joined'}),
        },
        {
            value: 'invited',
            icon: 'email-outline',
            label: intl.formatMessage({id: 'room_security.history.invited', defaultMessage: 'Members, since they were invited'}),
        },
        {
            value: 'shared',
            icon: 'history',
            label: intl.formatMessage({id: 'room_security.history.shared', defaultMessage: 'Members, the whole history'}),
        },
        {
            value: 'world_readable',
            icon: 'earth',
            label: intl.formatMessage({id: 'room_security.history.world_readable', defaultMessage: 'Anyone, without joining'}),
            confirmation: {
                title: intl.formatMessage({id: 'room_security.world_readable.title', defaultMessage: 'Let anyone read this room?'}),
                message: room.isEncrypted ?
                        intl.formatMessage({id: 'room_security.world_readable.encrypted', defaultMessage: 'People outside the room will be able to see its members and who writes when. The messages themselves stay encrypted.'}) :
                        intl.formatMessage({id: 'room_security.world_readable.unencrypted', defaultMessage: 'People outside the room will be able to see its members and read every message sent from now on.'}),
                confirmLabel: intl.formatMessage({id: 'room_security.world_readable.confirm', defaultMessage: 'Let anyone read'}),
            },
        },
    ];

    return (
        <ChoiceCard
            title={intl.formatMessage({id: 'room_security.history', defaultMessage: 'Who can read history'})}
            choices={choices}
            value={settings.historyVisibility}
            isReadOnly={!canChangeHistoryVisibility}
            note={intl.formatMessage(canChangeHistoryVisibility ? scopeNote : ROOM_MESSAGES.roleTooLow)}
            onChange={(value) => changeHistoryVisibility(session, room.roomId, value)}
        />
    );
}
