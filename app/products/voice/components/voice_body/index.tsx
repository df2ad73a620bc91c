import {StyleSheet, View} from 'react-native';

import {useSession} from '@context/session';
import UploadStatus from '@files/components/upload_status';
import {useMessageMenuTrigger} from '@screens/room/message_actions/context';
import {createMessageTrack} from '@voice/actions/tracks';
import VoicePlayer from '@voice/components/voice_player';

import type {BodyProps} from '@screens/room/message/body/types';
import type {VoiceContent} from '@voice/types';

const styles = StyleSheet.create({
    body: {width: 300, maxWidth: '100%'},
});

export default function VoiceBody({roomId, message, content, textColor}: BodyProps<VoiceContent>) {
    const session = useSession();
    const {onLongPress} = useMessageMenuTrigger(message.key);

    return (
        <View style={styles.body}>
            <VoicePlayer
                track={createMessageTrack(session, message.key, content)}
                waveform={content.waveform}
                color={textColor}
                onLongPress={onLongPress}
            />
            <UploadStatus
                roomId={roomId}
                message={message}
                source={content.source}
            />
        </View>
    );
}
