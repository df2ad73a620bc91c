import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import type {VideoPlayerProps} from '@typings/platform/files';

const styles = StyleSheet.create({
    video: {flex: 1, minHeight: 0, width: '100%'},
});

export default function VideoPlayer({uri, label, onError}: VideoPlayerProps) {
    const player = useVideoPlayer(uri);
    useEventListener(player, 'statusChange', ({status}) => {
        if (status === 'error') {
            onError();
        }
    });

    // In browsers, the player can start only once its view is mounted.
    useEffect(() => player.play(), [player]);

    return (
        <VideoView
            player={player}
            aria-label={label}
            playsInline={true}
            style={styles.video}
        />
    );
}
