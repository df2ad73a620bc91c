import {useMemo} from 'react';
import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeOwnMembershipChange} from '@queries/own_memberships';

import type {MembershipChange} from '@typings/timeline';

type Props = {
    roomId: string;
    onClose: () => void;
};

const DESCRIPTIONS = defineMessages({
    removed: {id: 'room.unavailable.removed', defaultMessage: 'A moderator removed you from this room.'},
    banned: {id: 'room.unavailable.banned', defaultMessage: 'A moderator banned you from this room.'},
    knock_refused: {id: 'room.unavailable.knock_refused', defaultMessage: 'Your request to join was refused.'},
    other: {id: 'room.unavailable.description', defaultMessage: 'To take part, ask one of its members to invite you.'},
});

function getDescription(change: MembershipChange | undefined): MessageDescriptor {
    return change === 'removed' || change === 'banned' || change === 'knock_refused' ? DESCRIPTIONS[change] : DESCRIPTIONS.other;
}

export default function UnavailableRoom({roomId, onClose}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {data: change} = useLiveQuery(useMemo(() => observeOwnMembershipChange(session, roomId), [session, roomId]));
    return (
        <EmptyState
            icon='message-lock-outline'
            title={intl.formatMessage({id: 'room.unavailable.title', defaultMessage: "You're not in this conversation"})}
            description={intl.formatMessage(getDescription(change))}
        >
            <Button
                variant='secondary'
                label={intl.formatMessage({id: 'room.unavailable.close', defaultMessage: 'Go to chats'})}
                onPress={onClose}
            />
        </EmptyState>
    );
}
