/**
 * Matrix's authorisation rules for room versions 6 to 12, split by what they need: the event alone (`checkCreateEvent`), the
 * events that it cites (`checkAuthEvents`), or a room state (`checkStateAuth`). The format is checked earlier (event_format.ts),
 * and so are the signatures, including that of the server which authorises a restricted join.
 */
import {EventType} from '@chancery/protocol/events';
import {getServerName, isUserId} from '@chancery/protocol/identifiers';
import {getRequiredLevel, getUserLevel} from '@chancery/protocol/power_levels';

import {createAuthContext, type AuthContext, type RejectionReason} from './auth_context.ts';
import {checkCanInvite, checkIsJoined, checkMembershipAuth} from './auth_membership.ts';
import {checkPowerLevelsAuth} from './auth_power_levels.ts';
import {selectAuthTuples} from './auth_selection.ts';
import {CREATE_TUPLE, getStateTuple, type PduTemplate, type RoomEvent, type StateLookup} from './pdu.ts';

import type {RoomVersion} from './room_versions.ts';

function checkCreateRoomId({room_id: roomId, sender}: PduTemplate, version: RoomVersion): RejectionReason {
    if (version.hasHashedRoomId) {
        return roomId === undefined ? undefined : 'A create event must not have a room_id in this room version';
    }
    return roomId !== undefined && getServerName(roomId) === getServerName(sender) ? undefined : 'room_id must name the server of sender';
}

function checkCreateContent({content}: PduTemplate, version: RoomVersion): RejectionReason {
    if (content.room_version !== undefined && content.room_version !== version.id) {
        return `content.room_version must be "${version.id}"`;
    }
    if (!version.hasImplicitCreator && content.creator === undefined) {
        return 'content.creator is missing';
    }

    const {additional_creators: additionalCreators = []} = content;
    const areCreatorsValid = Array.isArray(additionalCreators) && additionalCreators.every(isUserId);
    return !version.hasPrivilegedCreators || areCreatorsValid ? undefined : 'content.additional_creators must be an array of user IDs';
}

function checkCreateEvent(event: PduTemplate, version: RoomVersion): RejectionReason {
    if (event.prev_events.length > 0 || event.state_key !== '') {
        return 'A create event must be the first event of its room and have an empty state_key';
    }
    return checkCreateRoomId(event, version) ?? checkCreateContent(event, version);
}

function checkSenderPower(event: PduTemplate, context: AuthContext): RejectionReason {
    if (event.type === EventType.ThirdPartyInvite) {
        return checkCanInvite(context, event.sender);
    }

    const requiredLevel = getRequiredLevel(context.levels, event.type, event.state_key !== undefined);
    if (getUserLevel(context.levels, event.sender) < requiredLevel) {
        return `Sending ${event.type} requires power level ${requiredLevel}`;
    }
    if (event.state_key?.startsWith('@') && event.state_key !== event.sender) {
        return 'A state_key that starts with "@" must equal the sender';
    }
    return event.type === EventType.PowerLevels ? checkPowerLevelsAuth(event, context) : undefined;
}

/** `getState` is asked only for the create event and the tuples of `selectAuthTuples`. */
export function checkStateAuth(event: PduTemplate, getState: StateLookup, version: RoomVersion): RejectionReason {
    if (event.type === EventType.Create) {
        return checkCreateEvent(event, version);
    }

    const createEvent = getState(CREATE_TUPLE);
    if (!createEvent) {
        return 'The room state has no create event';
    }
    if (createEvent.pdu.content['m.federate'] === false && getServerName(event.sender) !== getServerName(createEvent.pdu.sender)) {
        return 'The room is closed to users of other servers';
    }

    const context = createAuthContext(createEvent, getState, version);
    if (event.type === EventType.Member) {
        return checkMembershipAuth(event, context);
    }
    return checkIsJoined(context, event.sender) ?? checkSenderPower(event, context);
}

/**
 * Checks the `auth_events` list of `event`, and then `event` against the state that the list describes.
 * `authEvents` holds the cited events that are known and not rejected, so that citing any other event is a rejection.
 */
export function checkAuthEvents(
    {pdu, roomId}: RoomEvent,
    authEvents: readonly RoomEvent[],
    createEvent: RoomEvent | undefined,
    version: RoomVersion,
): RejectionReason {
    const allowedTuples = selectAuthTuples(pdu, version);
    const state = new Map<string, RoomEvent>();
    for (const authEventId of pdu.auth_events) {
        const authEvent = authEvents.find(({eventId}) => eventId === authEventId);
        if (authEvent?.roomId !== roomId) {
            return `Auth event ${authEventId} is unknown, rejected or in another room`;
        }

        const tuple = getStateTuple(authEvent.pdu);
        if (tuple === undefined || !allowedTuples.includes(tuple) || state.has(tuple)) {
            return `Auth event ${authEventId} is a duplicate or does not apply to the event`;
        }
        state.set(tuple, authEvent);
    }

    if (version.hasHashedRoomId && createEvent?.roomId === roomId) {
        state.set(CREATE_TUPLE, createEvent);
    }
    return checkStateAuth(pdu, (tuple) => state.get(tuple), version);
}
