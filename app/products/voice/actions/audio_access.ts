import {AppError} from '@utils/errors';
import {hasOngoingCall} from '@voice/managers/voice_services';

import type {Session} from '@typings/session';

/** A phone has one audio session, and reconfiguring it would end the call or the recording that is using it. */
export function assertAudioIsFree({calls, voice}: Session): void {
    if (hasOngoingCall(calls.store.getState()) || voice.recording.store.getState().active) {
        throw new AppError('audio_in_use', 'A call or a recording is in progress');
    }
}
