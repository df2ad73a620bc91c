import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {MIN_TARGET_SIZE} from '@constants/layout';
import {useTheme} from '@context/theme';
import {MAX_LEVEL} from '@voice/utils/waveform';

import type {ThemeColor} from '@constants/theme';
import type {Waveform} from '@voice/types';

type Props = {

    /** One level for each bar. */
    levels: Waveform;
    color: ThemeColor;
    opacity?: number;
};

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const MAX_BAR_LENGTH = 22;

export function getBarCount(width: number): number {
    return Math.floor(width / BAR_PITCH);
}

function formatBar(level: number, index: number): string {
    const length = Math.max((level / MAX_LEVEL) * MAX_BAR_LENGTH, 0.5);
    return `M${(index + 0.5) * BAR_PITCH} ${(MIN_TARGET_SIZE - length) / 2}v${length}`;
}

/** Fills a parent that is `MIN_TARGET_SIZE` high. */
export default function WaveformBars({levels, color, opacity = 1}: Props) {
    const theme = useTheme();
    return (
        <Svg
            aria-hidden={true}
            width='100%'
            height={MIN_TARGET_SIZE}
            style={StyleSheet.absoluteFill}
        >
            <Path
                d={levels.map(formatBar).join('')}
                stroke={theme[color]}
                strokeOpacity={opacity}
                strokeWidth={BAR_WIDTH}
                strokeLinecap='round'
            />
        </Svg>
    );
}
