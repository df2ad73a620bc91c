import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import Icon from '@components/icon';
import Spinner from '@components/spinner';
import Text from '@components/text';
import Touchable, {type TouchableProps} from '@components/touchable';
import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {ERROR_MESSAGES} from '@i18n/error_messages';
import {formatDuration} from '@utils/duration';

import SeekBar from './seek_bar';

import type {ThemeColor} from '@constants/theme';
import type {Track, Waveform} from '@voice/types';

type Props = Pick<TouchableProps, 'onLongPress'> & {
    track: Track;
    waveform: Waveform;
    color: ThemeColor;
};

const BUTTON_LABELS = defineMessages({
    paused: {id: 'voice.play', defaultMessage: 'Play voice message'},
    playing: {id: 'voice.pause', defaultMessage: 'Pause voice message'},
    loading: {id: 'voice.cancel_loading', defaultMessage: 'Stop loading voice message'},
});

const useStyles = createStylesHook((theme) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 4},
    button: {alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TARGET_SIZE / 2},
    playIcon: {width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18, backgroundColor: theme.bubbleInset},
    time: {fontVariant: ['tabular-nums']},
    rate: {minWidth: 36, paddingVertical: 2, textAlign: 'center', borderRadius: RADIUS.control, backgroundColor: theme.bubbleInset},
    error: {margin: 4},
}));

export default function VoicePlayer({track, waveform, color, onLongPress}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const {playback} = useSession().voice;
    const rate = useStore(playback.store, (state) => state.rate);
    const current = useStore(playback.store, (state) => (state.current?.trackKey === track.key ? state.current : undefined));
    const {status = 'paused', positionMs = 0, durationMs = track.durationMs, errorCode} = current ?? {};
    const rateText = intl.formatMessage({id: 'voice.rate', defaultMessage: '{rate, number}×'}, {rate});

    return (
        <>
            <View style={styles.row}>
                <Touchable
                    role='button'
                    aria-label={intl.formatMessage(BUTTON_LABELS[status])}
                    onPress={() => (status === 'paused' ? void playback.playTrack(track) : playback.pausePlayback())}
                    onLongPress={onLongPress}
                    style={styles.button}
                >
                    <View style={styles.playIcon}>
                        {status === 'loading' ? <Spinner color={color} /> : (
                            <Icon
                                name={status === 'playing' ? 'pause' : 'play'}
                                color={color}
                            />
                        )}
                    </View>
                </Touchable>
                <SeekBar
                    waveform={waveform}
                    positionMs={positionMs}
                    durationMs={durationMs}
                    color={color}
                    onSeek={(targetMs) => playback.seekTrack(track, targetMs)}
                />
                <Text
                    aria-hidden={true}
                    variant='captionStrong'
                    color={color}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.time}
                >
                    {formatDuration(status === 'playing' || positionMs > 0 ? positionMs : durationMs)}
                </Text>
                <Touchable
                    role='button'
                    aria-label={intl.formatMessage({id: 'voice.rate.label', defaultMessage: 'Playback speed {rateText}'}, {rateText})}
                    onPress={() => playback.selectNextRate()}
                    onLongPress={onLongPress}
                    style={styles.button}
                >
                    <Text
                        variant='captionStrong'
                        color={color}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.rate}
                    >
                        {rateText}
                    </Text>
                </Touchable>
            </View>
            {errorCode !== undefined && (
                <Banner
                    tone='error'
                    message={intl.formatMessage(ERROR_MESSAGES[errorCode])}
                    style={styles.error}
                />
            )}
        </>
    );
}
