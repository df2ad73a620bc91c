import type {Room} from '@typings/rooms';
import type {IntlShape} from 'react-intl';

export function formatRoomName(intl: IntlShape, {name, unnamedMemberCount}: Room): string {
    if (name === '') {
        return intl.formatMessage({id: 'room.name.empty', defaultMessage: 'Empty room'});
    }
    if (unnamedMemberCount === 0) {
        return name;
    }
    return intl.formatMessage(
        {id: 'room.name.with_others', defaultMessage: '{name} and {unnamedMemberCount, plural, one {# other} other {# others}}'},
        {name, unnamedMemberCount},
    );
}

export function formatInvitation(intl: IntlShape, {inviter, isDirect}: Room): string {
    if (isDirect) {
        return intl.formatMessage({id: 'room.invitation.direct', defaultMessage: 'Wants to chat with you'});
    }
    return inviter ?
            intl.formatMessage({id: 'room.invitation.named', defaultMessage: 'Invited by {name}'}, {name: inviter.displayName}) :
            intl.formatMessage({id: 'room.invitation.anonymous', defaultMessage: 'You are invited'});
}

export function formatMemberCount(intl: IntlShape, joinedMemberCount: number, invitedMemberCount = 0): string {
    return intl.formatMessage(
        {id: 'room.member_count', defaultMessage: '{joinedMemberCount, plural, one {# member} other {# members}}{invitedMemberCount, plural, =0 {} other {, # invited}}'},
        {joinedMemberCount, invitedMemberCount},
    );
}
