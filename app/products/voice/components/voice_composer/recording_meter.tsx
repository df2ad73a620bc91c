import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Icon from '@components/icon';
import Text from '@components/text';
import {MIN_TARGET_SIZE} from '@constants/layout';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {formatDuration} from '@utils/duration';
import WaveformBars, {getBarCount} from '@voice/components/waveform_bars';
import {MAX_RECORDING_MS} from '@voice/constants';

const COUNTDOWN_MS = 60_000;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12},
    time: {fontVariant: ['tabular-nums']},
    levels: {flex: 1, height: MIN_TARGET_SIZE},
});

/** The elapsed time, or in the last minute the remaining time, and the latest levels, which enter from the right. */
export default function RecordingMeter() {
    const intl = useIntl();
    const {durationMs = 0, recentLevels = []} = useStore(useSession().voice.recording.store, (state) => state.active) ?? {};
    const [barCount, setBarCount] = useState(0);
    const remainingMs = MAX_RECORDING_MS - durationMs;
    const isNearLimit = remainingMs <= COUNTDOWN_MS;
    const time = isNearLimit ?
            intl.formatMessage({id: 'voice.remaining', defaultMessage: '{duration} left'}, {duration: formatDuration(remainingMs)}) :
            formatDuration(durationMs);

    return (
        <View
            accessible={true}
            role='timer'
            aria-label={intl.formatMessage({id: 'voice.recording', defaultMessage: 'Recording, {time}'}, {time})}
            style={styles.row}
        >
            <Icon
                name='circle'
                size={12}
                color={durationMs > 0 ? 'errorText' : 'secondaryText'}
            />
            <Text
                variant='secondaryStrong'
                color={isNearLimit ? 'errorText' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.time}
            >
                {time}
            </Text>
            <View
                onLayout={({nativeEvent}) => setBarCount(getBarCount(nativeEvent.layout.width))}
                style={styles.levels}
            >
                <WaveformBars
                    levels={Array.from({length: barCount}, (_value, index) => recentLevels.at(index - barCount) ?? 0)}
                    color='secondaryText'
                />
            </View>
        </View>
    );
}
