import {defineMessages} from 'react-intl';

import type {VerificationFailure, VerificationStep} from '@chancery/crypto-engine/verification_messages';

export const TITLES = defineMessages<VerificationStep['name']>({
    incoming: {id: 'verification.incoming.title', defaultMessage: '{peer, select, device {Is this you?} other {Verification request}}'},
    requested: {id: 'verification.requested.title', defaultMessage: '{peer, select, device {Continue on your other device} other {Waiting for {name}}}'},
    ready: {id: 'verification.ready.title', defaultMessage: '{peer, select, device {Scan this with your other device} other {Let {name} scan this}}'},
    scanned: {id: 'verification.scanned.title', defaultMessage: 'Did the scan work?'},
    reciprocated: {id: 'verification.reciprocated.title', defaultMessage: 'Code scanned'},
    comparing: {id: 'verification.comparing.title', defaultMessage: 'Do the emoji match?'},
    waiting: {id: 'verification.waiting.title', defaultMessage: '{peer, select, device {Waiting for your other device} other {Waiting for {name}}}'},
    done: {id: 'verification.done.title', defaultMessage: 'Verified'},
    failed: {id: 'verification.failed.title', defaultMessage: 'Verification failed'},
});

export const DESCRIPTIONS = defineMessages<Exclude<VerificationStep['name'], 'failed'> | VerificationFailure>({
    incoming: {id: 'verification.incoming.description', defaultMessage: '{peer, select, device {"{name}" is signed in to your account and asks to verify. Verified devices can read all your messages, so continue only if you have it in front of you.} other {{name} ({userId}) wants to confirm who you are. Continue when you are together or on a call.}}'},
    requested: {id: 'verification.requested.description', defaultMessage: '{peer, select, device {Open Chancery there and choose Continue.} other {Ask them to open Chancery and choose Continue. If you have never messaged each other directly, they first need to accept your invitation.}}'},
    ready: {id: 'verification.ready.description', defaultMessage: 'Hold this screen up to the camera.'},
    scanned: {id: 'verification.scanned.description', defaultMessage: 'Confirm only if {peer, select, device {your other device} other {their device}} now says "Code scanned".'},
    reciprocated: {id: 'verification.reciprocated.description', defaultMessage: '{peer, select, device {Now confirm this on your other device.} other {Now {name} confirms this on their device.}}'},
    comparing: {id: 'verification.comparing.description', defaultMessage: 'Check that {peer, select, device {your other device} other {their device}} shows the same ones in the same order.'},
    waiting: {id: 'verification.waiting.description', defaultMessage: 'Keep Chancery open on both devices.'},
    done: {id: 'verification.done.description', defaultMessage: '{peer, select, device {Both devices can read your encrypted messages, and other people can see that they are yours.} other {You have confirmed that this account belongs to {name}.}}'},
    mismatch: {id: 'verification.failed.mismatch', defaultMessage: 'The two devices did not match, so nothing was shared. Try again, and tell your administrator if it happens again.'},
    expired: {id: 'verification.failed.expired', defaultMessage: 'The time ran out. Start again when you have both devices at hand.'},
    cancelled: {id: 'verification.failed.cancelled', defaultMessage: 'It was cancelled on the other device, so nothing was shared.'},
    interrupted: {id: 'verification.failed.interrupted', defaultMessage: 'The two devices lost contact. Check that both are online, then start again.'},
});
