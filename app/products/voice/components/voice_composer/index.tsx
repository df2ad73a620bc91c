import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {recordVoiceDraft, sendVoiceDraft} from '@voice/actions/drafts';
import {createDraftTrack} from '@voice/actions/tracks';
import VoicePlayer from '@voice/components/voice_player';
import {MAX_RECORDING_MS} from '@voice/constants';

import DiscardButton from './discard_button';
import RecordingMeter from './recording_meter';
import VoiceButton from './voice_button';

import type {MessageItem} from '@typings/timeline';
import type {StopReason} from '@voice/types';

type Props = {
    roomId: string;
    quotedMessage?: MessageItem;

    /** While a message is being edited, the text controls are shown in place of a draft. */
    isEditing: boolean;

    /** Replaces the record button beside the text controls. */
    textSubmitButton?: ReactNode;
    onSent: () => void;

    /** The text controls. */
    children: ReactNode;
};

const STOP_NOTICES = defineMessages<Exclude<StopReason, 'requested'>>({
    limit_reached: {id: 'voice.stopped.limit', defaultMessage: 'Recording stopped at the {minutes}-minute limit. All of it is saved.'},
    storage_full: {id: 'voice.stopped.storage', defaultMessage: 'Recording stopped because this device is out of space. What you recorded is saved.'},
    interrupted: {id: 'voice.stopped.interrupted', defaultMessage: 'Recording was interrupted. What you recorded is saved.'},
});

const useStyles = createStylesHook((theme) => ({
    banner: {marginHorizontal: 12, marginTop: 8},
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: 4, padding: 8},
    audio: {flex: 1, marginEnd: 4, borderRadius: RADIUS.control, backgroundColor: theme.surface},
}));

/** The composer's row of controls. A recording or a draft replaces the text controls until it is sent or deleted. */
export default function VoiceComposer({roomId, quotedMessage, isEditing, textSubmitButton, onSent, children}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const navigation = useNavigation();
    const {recording, stopAudio} = session.voice;
    const isRecording = useStore(recording.store, ({active}) => active?.roomId === roomId);
    const draft = useStore(recording.store, ({drafts}) => (isEditing || isRecording ? undefined : drafts.get(roomId)));
    const recordAction = useAction(recordVoiceDraft);
    const sendAction = useAction(sendVoiceDraft);
    const {errorMessage, clearError} = draft ? sendAction : recordAction;
    const hasAudio = isRecording || draft !== undefined;
    const idleMode = draft ? 'send' : 'record';

    // Another screen has no controls for this room's audio.
    useFocusEffect(useCallback(() => () => void stopAudio(), [stopAudio]));

    const startRecording = () => {
        // The person can leave while the permission prompt is open.
        if (navigation.isFocused()) {
            sendAction.clearError();
            void recordAction.run(session, roomId);
        }
    };

    const sendDraft = async () => {
        if (!draft || sendAction.isPending) {
            return;
        }
        const {error} = await sendAction.run(session, draft, quotedMessage);
        if (!error) {
            onSent();
        }
    };

    return (
        <>
            {draft && draft.stopReason !== 'requested' && (
                <Banner
                    message={intl.formatMessage(STOP_NOTICES[draft.stopReason], {minutes: MAX_RECORDING_MS / 60_000})}
                    style={styles.banner}
                />
            )}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                    action={{label: intl.formatMessage(COMMON_MESSAGES.close), onPress: clearError}}
                    style={styles.banner}
                />
            )}
            <View style={styles.row}>
                {hasAudio ? (
                    <>
                        <DiscardButton
                            roomId={roomId}
                            disabled={sendAction.isPending}
                        />
                        <View style={styles.audio}>
                            {draft ? (
                                <VoicePlayer
                                    track={createDraftTrack(session, draft)}
                                    waveform={draft.waveform}
                                    color='text'
                                />
                            ) : <RecordingMeter />}
                        </View>
                    </>
                ) : children}
                {textSubmitButton && !hasAudio ? textSubmitButton : (
                    <VoiceButton
                        mode={isRecording ? 'stop' : idleMode}
                        onRecord={startRecording}
                        onSend={() => void sendDraft()}
                    />
                )}
            </View>
        </>
    );
}
