import {EventType, isJsonObject, type JsonObject} from '@chancery/protocol/events';
import {isUserId} from '@chancery/protocol/identifiers';
import {getUserLevel} from '@chancery/protocol/power_levels';

import {getJoinRule, getMembership, isJoinRestricted, isKnockingAllowed, type AuthContext, type RejectionReason} from './auth_context.ts';
import {getJoinAuthoriser, getThirdPartyProof} from './auth_selection.ts';
import {encodeSignedPart, getSignatures, verifyTextSignature} from './json_signing.ts';
import {toStateTuple, type PduTemplate} from './pdu.ts';

/** Bounds the signature checks of one third-party invite, which are the product of its keys and its signatures. */
const MAX_THIRD_PARTY_CANDIDATES = 8;

export function checkIsJoined(context: AuthContext, userId: string): RejectionReason {
    return getMembership(context, userId) === 'join' ? undefined : `${userId} is not in the room`;
}

export function checkCanInvite(context: AuthContext, userId: string): RejectionReason {
    const {levels} = context;
    const hasLevel = getUserLevel(levels, userId) >= levels.invite;
    return checkIsJoined(context, userId) ?? (hasLevel ? undefined : `Inviting requires power level ${levels.invite}`);
}

function checkCanRemove({levels}: AuthContext, sender: string, target: string, action: 'ban' | 'kick'): RejectionReason {
    const senderLevel = getUserLevel(levels, sender);
    if (senderLevel < levels[action]) {
        return `A ${action} requires power level ${levels[action]}`;
    }
    return getUserLevel(levels, target) < senderLevel ? undefined : `A ${action} requires a higher power level than that of ${target}`;
}

function isCreatorsFirstJoin(event: PduTemplate, {createEvent, version}: AuthContext): boolean {
    const creator = version.hasImplicitCreator ? createEvent.pdu.sender : createEvent.pdu.content.creator;
    return event.prev_events.length === 1 && event.prev_events[0] === createEvent.eventId && event.state_key === creator;
}

function checkJoin(event: PduTemplate, target: string, context: AuthContext): RejectionReason {
    if (isCreatorsFirstJoin(event, context)) {
        return undefined;
    }
    if (event.sender !== target) {
        return 'A user cannot join on behalf of another user';
    }

    const membership = getMembership(context, target);
    if (membership === 'ban') {
        return `${target} is banned from the room`;
    }

    const isInvitedOrJoined = membership === 'invite' || membership === 'join';
    if (isJoinRestricted(context)) {
        const authoriser = getJoinAuthoriser(event, context.version);
        const isAuthorised = authoriser !== undefined && checkCanInvite(context, authoriser) === undefined;
        return isInvitedOrJoined || isAuthorised ? undefined : `No member with the power to invite has authorised ${target} to join`;
    }

    const joinRule = getJoinRule(context);
    if (joinRule === 'invite' || isKnockingAllowed(context)) {
        return isInvitedOrJoined ? undefined : `${target} is not invited to the room`;
    }
    return joinRule === 'public' ? undefined : 'The join rule of the room allows no joins';
}

function hasThirdPartySignature(proof: JsonObject, inviteContent: JsonObject): boolean {
    const listedKeys: unknown[] = Array.isArray(inviteContent.public_keys) ? inviteContent.public_keys : [];
    const publicKeys = [inviteContent, ...listedKeys].
        filter(isJsonObject).
        map((entry) => entry.public_key).
        filter((publicKey) => typeof publicKey === 'string').
        slice(0, MAX_THIRD_PARTY_CANDIDATES);
    const signatures = Object.keys(isJsonObject(proof.signatures) ? proof.signatures : {}).
        flatMap((signerName) => [...getSignatures(proof, signerName).values()]).
        slice(0, MAX_THIRD_PARTY_CANDIDATES);
    const signedText = encodeSignedPart(proof);
    return signatures.some((signature) => publicKeys.some((publicKey) => verifyTextSignature(signedText, signature, publicKey)));
}

function checkThirdPartyInvite(event: PduTemplate, target: string, context: AuthContext): RejectionReason {
    const proof = getThirdPartyProof(event.content);
    if (proof?.mxid !== target || typeof proof.token !== 'string') {
        return 'third_party_invite.signed must have a token and the mxid of the invited user';
    }

    const invite = context.getState(toStateTuple(EventType.ThirdPartyInvite, proof.token))?.pdu;
    if (invite?.sender !== event.sender) {
        return 'The sender has made no third-party invite with that token';
    }
    return hasThirdPartySignature(proof, invite.content) ? undefined : 'third_party_invite.signed has no valid signature';
}

function checkInvite(event: PduTemplate, target: string, context: AuthContext): RejectionReason {
    const membership = getMembership(context, target);
    const banRejection = membership === 'ban' ? `${target} is banned from the room` : undefined;
    if (event.content.third_party_invite !== undefined) {
        return banRejection ?? checkThirdPartyInvite(event, target, context);
    }
    return checkCanInvite(context, event.sender) ?? (membership === 'join' ? `${target} is already in the room` : banRejection);
}

function checkLeave({sender}: PduTemplate, target: string, context: AuthContext): RejectionReason {
    const membership = getMembership(context, target);
    if (sender === target) {
        return membership === 'invite' || membership === 'join' || membership === 'knock' ? undefined : `${target} is not in the room`;
    }

    const {levels} = context;
    const lacksUnbanLevel = membership === 'ban' && getUserLevel(levels, sender) < levels.ban;
    return checkIsJoined(context, sender) ??
        (lacksUnbanLevel ? `Lifting a ban requires power level ${levels.ban}` : checkCanRemove(context, sender, target, 'kick'));
}

function checkKnock({sender}: PduTemplate, target: string, context: AuthContext): RejectionReason {
    if (!isKnockingAllowed(context)) {
        return 'The join rule of the room does not allow knocking';
    }
    if (sender !== target) {
        return 'A user cannot knock on behalf of another user';
    }

    const membership = getMembership(context, target);
    const isExcluded = membership === 'ban' || membership === 'invite' || membership === 'join';
    return isExcluded ? `A user whose membership is "${membership}" cannot knock` : undefined;
}

/** The authorisation rules for `m.room.member`. */
export function checkMembershipAuth(event: PduTemplate, context: AuthContext): RejectionReason {
    const target = event.state_key;
    if (!isUserId(target)) {
        return 'The state_key of a member event must be a user ID';
    }

    switch (event.content.membership) {
        case 'join':
            return checkJoin(event, target, context);
        case 'invite':
            return checkInvite(event, target, context);
        case 'leave':
            return checkLeave(event, target, context);
        case 'ban':
            return checkIsJoined(context, event.sender) ?? checkCanRemove(context, event.sender, target, 'ban');
        case 'knock':
            return checkKnock(event, target, context);
        default:
            return 'content.membership must be join, invite, leave, ban or knock';
    }
}
