import {View} from 'react-native';

import {createStylesHook} from '@context/theme';

type Props = {
    value: boolean;
};

const useStyles = createStylesHook((theme) => ({
    track: {width: 40, padding: 3, borderRadius: 12, backgroundColor: theme.secondaryText},
    checkedTrack: {alignItems: 'flex-end', backgroundColor: theme.accent},
    thumb: {width: 18, height: 18, borderRadius: 9, backgroundColor: theme.onAccent},
}));

/** React Native Web's `Switch` contains a focusable input, which must not be nested in the row's own switch role. */
export default function SwitchIndicator({value}: Props) {
    const styles = useStyles();
    return (
        <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
        </View>
    );
}
