import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '@context/theme';

type Props = {
    size: number;
};

const LOBE_COUNT = 16;
const EDGE_RADIUS = 318;
const EDGE_POINTS = Array.from({length: LOBE_COUNT + 1}, (_, index) => {
    const angle = (index + 0.5) * 2 * Math.PI / LOBE_COUNT;
    return `${512 + (EDGE_RADIUS * Math.sin(angle))} ${512 - (EDGE_RADIUS * Math.cos(angle))}`;
});
const EDGE_PATH = `M${EDGE_POINTS.join('A76 76 0 0 1 ')}Z`;
const BUBBLE_PATH = 'M404 384h216a40 40 0 0 1 40 40v144a40 40 0 0 1-40 40H508l-80 68v-68h-24a40 40 0 0 1-40-40V424a40 40 0 0 1 40-40Z';

/** The app's mark, with the geometry of assets/icon.svg. */
export default function Seal({size}: Props) {
    const theme = useTheme();
    return (
        <View aria-hidden={true}>
            <Svg
                width={size}
                height={size}
                viewBox='162 162 700 700'
            >
                <Path
                    d={EDGE_PATH}
                    fill={theme.accent}
                />
                <Circle
                    cx={512}
                    cy={512}
                    r={256}
                    fill='none'
                    stroke={theme.onAccent}
                    strokeWidth={16}
                />
                <Path
                    d={BUBBLE_PATH}
                    fill={theme.onAccent}
                />
                <Path
                    d='M440 464h144M440 528h88'
                    stroke={theme.accent}
                    strokeWidth={28}
                    strokeLinecap='round'
                />
            </Svg>
        </View>
    );
}
