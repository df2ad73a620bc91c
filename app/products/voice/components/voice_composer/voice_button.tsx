import {useRef} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {trigger} from 'react-native-haptic-feedback';

import IconButton from '@components/icon_button';
import PermissionDialog from '@components/permission_dialog';
import {useSession} from '@context/session';
import {usePermission} from '@hooks/permission';
import {MIN_RECORDING_MS} from '@voice/constants';

const ICONS = {record: 'microphone-outline', stop: 'stop', send: 'send'} as const;

type Props = {
    mode: keyof typeof ICONS;
    onRecord: () => void;
    onSend: () => void;
};

const HOLD_DELAY_MS = 250;

/** A finger that drifts during a long recording still holds the button. */
const HOLD_RETENTION_OFFSET = 1_000;

const LABELS = defineMessages({
    record: {id: 'voice.record', defaultMessage: 'Record voice message'},
    stop: {id: 'voice.stop', defaultMessage: 'Stop recording'},
    send: {id: 'voice.send', defaultMessage: 'Send voice message'},
});

/** One button for every mode, so that it keeps the touch and the keyboard focus. Holding it records until it is released. */
export default function VoiceButton({mode, onRecord, onSend}: Props) {
    const intl = useIntl();
    const {recording} = useSession().voice;
    const microphone = usePermission('microphone');
    const isHeldRef = useRef(false);
    const isRequestingRef = useRef(false);

    const startRecording = async () => {
        if (isRequestingRef.current) {
            return;
        }
        isRequestingRef.current = true;
        const isGranted = await microphone.requestPermission().finally(() => {
            isRequestingRef.current = false;
        });
        if (isGranted) {
            trigger('impactLight');
            onRecord();
        }
    };

    const handlers = {record: startRecording, stop: () => recording.stopRecording(), send: onSend};
    const handlePress = () => void handlers[mode]();

    const startHold = () => {
        isHeldRef.current = true;
        handlePress();
    };

    // A hold that ends before anything has been recorded was a slow tap, so the recording continues.
    const endHold = () => {
        if (isHeldRef.current && (recording.store.getState().active?.durationMs ?? 0) >= MIN_RECORDING_MS) {
            void recording.stopRecording();
        }
        isHeldRef.current = false;
    };

    return (
        <>
            <IconButton
                icon={ICONS[mode]}
                variant={mode === 'record' ? 'plain' : 'primary'}
                label={intl.formatMessage(LABELS[mode])}
                delayLongPress={HOLD_DELAY_MS}
                pressRetentionOffset={HOLD_RETENTION_OFFSET}
                onPress={handlePress}
                onLongPress={startHold}
                onPressOut={endHold}
            />
            {microphone.refusal && <PermissionDialog {...microphone.refusal} />}
        </>
    );
}
