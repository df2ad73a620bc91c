import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View, type ViewProps} from 'react-native';
import {GestureDetector, useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';

import {MIN_TARGET_SIZE, RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {formatDuration} from '@utils/duration';
import WaveformBars, {getBarCount} from '@voice/components/waveform_bars';
import {normalizeWaveform, resampleWaveform} from '@voice/utils/waveform';

import type {ThemeColor} from '@constants/theme';
import type {Waveform} from '@voice/types';

type Props = {
    waveform: Waveform;
    positionMs: number;
    durationMs: number;
    color: ThemeColor;
    onSeek: (positionMs: number) => void;
};

/** Less than the distance at which a message's swipe to reply activates. */
const DRAG_DISTANCE = 6;
const STEP_COUNT = 20;
const MIN_STEP_MS = 1_000;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const STEPS_BY_KEY = new Map([
    ['ArrowLeft', -1],
    ['ArrowDown', -1],
    ['ArrowRight', 1],
    ['ArrowUp', 1],
    ['Home', -STEP_COUNT],
    ['End', STEP_COUNT],
]);

const useStyles = createStylesHook((theme) => ({
    slider: {flex: 1, height: MIN_TARGET_SIZE, borderRadius: RADIUS.control, cursor: 'pointer', outlineColor: theme.link},
}));

export default function SeekBar({waveform, positionMs, durationMs, color, onSeek}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    const levels = normalizeWaveform(resampleWaveform(waveform, getBarCount(width)));
    const playedBarCount = durationMs > 0 ? Math.ceil((positionMs / durationMs) * levels.length) : 0;

    const seekToPointer = ({x}: {x: number}) => onSeek((x / width) * durationMs);
    const seekBySteps = (stepCount: number) => onSeek(positionMs + (stepCount * Math.max(durationMs / STEP_COUNT, MIN_STEP_MS)));
    const drag = usePanGesture({runOnJS: true, activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE], onUpdate: seekToPointer});
    const tap = useTapGesture({runOnJS: true, maxDistance: DRAG_DISTANCE, onActivate: seekToPointer});
    const gesture = useCompetingGestures(drag, tap);

    const handleKeyDown: ViewProps['onKeyDown'] = (event) => {
        const stepCount = STEPS_BY_KEY.get(event.nativeEvent.key);
        if (stepCount !== undefined) {
            event.preventDefault();
            seekBySteps(stepCount);
        }
    };

    return (
        <GestureDetector
            gesture={gesture}
            touchAction='pan-y'
        >
            <View
                accessible={true}
                role='slider'
                tabIndex={0}
                aria-label={intl.formatMessage({id: 'voice.position', defaultMessage: 'Position in voice message'})}
                aria-valuemin={0}
                aria-valuemax={Math.floor(durationMs / 1_000)}
                aria-valuenow={Math.floor(positionMs / 1_000)}
                aria-valuetext={intl.formatMessage(
                    {id: 'voice.position.value', defaultMessage: '{position} of {duration}'},
                    {position: formatDuration(positionMs), duration: formatDuration(durationMs)},
                )}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({nativeEvent}) => seekBySteps(nativeEvent.actionName === 'increment' ? 1 : -1)}
                onKeyDown={handleKeyDown}
                onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
                style={styles.slider}
            >
                <WaveformBars
                    levels={levels}
                    color={color}
                    opacity={0.45}
                />
                <WaveformBars
                    levels={levels.slice(0, playedBarCount)}
                    color={color}
                />
            </View>
        </GestureDetector>
    );
}
