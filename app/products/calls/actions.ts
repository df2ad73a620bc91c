import {runAction} from '@actions/run_action';

import type {CallAddress} from './types';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Resolves once the call exists. What happens to it from then on is in `session.calls.store`. */
export function startCall({calls}: Session, roomId: string, kind: 'voice' | 'video'): Promise<ActionResult> {
    return runAction(() => calls.startCall(roomId, kind === 'video'));
}

/** Needs neither the crypto engine nor the invite: the call waits for both. An unverified device keeps ringing. */
export function answerCall({calls}: Session, address: CallAddress): void {
    calls.answerCall(address);
}

export function declineCall({calls}: Session, address: CallAddress): void {
    calls.declineCall(address);
}

export function hangUpCall({calls}: Session): void {
    calls.ongoingCall?.end('left');
}

export function dismissCallOutcome({calls}: Session): void {
    calls.dismissOutcome();
}

export function setMicrophoneMuted({calls}: Session, isMuted: boolean): void {
    calls.ongoingCall?.media.setMuted(isMuted);
}

export function setSpeakerphoneEnabled({calls}: Session, isEnabled: boolean): void {
    calls.setSpeakerphoneEnabled(isEnabled);
}

export function setCameraEnabled({calls}: Session, isEnabled: boolean): Promise<ActionResult> {
    return runAction(() => calls.ongoingCall?.media.setCameraEnabled(isEnabled));
}

export function switchCamera({calls}: Session): Promise<ActionResult> {
    return runAction(() => calls.ongoingCall?.media.switchCamera());
}

export function setScreenShared({calls}: Session, isShared: boolean): Promise<ActionResult> {
    return runAction(() => calls.ongoingCall?.media.setScreenShared(isShared));
}
