import {runAction} from '@actions/run_action';
import {queueAttachment} from '@files/actions/queue_attachment';
import {getMediaExtension} from '@files/utils/media_types';
import {buildReplyRelation} from '@utils/markup/message_events';
import {buildVoiceContent} from '@voice/utils/voice_content';

import {assertAudioIsFree} from './audio_access';

import type {Session} from '@typings/session';
import type {MessageItem} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';
import type {VoiceDraft} from '@voice/types';

/** Resolves once the recording has ended and is the room's draft. */
export function recordVoiceDraft(session: Session, roomId: string): Promise<ActionResult> {
    return runAction(() => {
        assertAudioIsFree(session);
        session.voice.playback.stopPlayback();
        return session.voice.recording.recordDraft(roomId);
    });
}

/** Deletes the room's draft, or its recording in progress. */
export function discardVoiceDraft({voice}: Session, roomId: string): Promise<ActionResult> {
    return runAction(async () => {
        await voice.stopAudio();
        const draft = voice.recording.getDraft(roomId);
        if (draft) {
            await voice.recording.deleteDraft(draft);
        }
    });
}

/** The draft is deleted only after its message is in the send queue. */
export function sendVoiceDraft(session: Session, draft: VoiceDraft, quotedMessage?: MessageItem): Promise<ActionResult> {
    const {playback, recording} = session.voice;
    return runAction(async () => {
        playback.stopPlayback();
        const content = {
            ...buildVoiceContent(draft),
            ...buildReplyRelation(quotedMessage),
            ...quotedMessage?.isOwn === false && {'m.mentions': {user_ids: [quotedMessage.sender.userId]}},
        };
        const file = await recording.openDraft(draft);
        const name = `Voice message${getMediaExtension(file.mimeType)}`;
        await queueAttachment(session, draft.roomId, {file: {...file, name}, content}).finally(file.release);
        await recording.deleteDraft(draft);
    });
}
