import {Switch} from 'react-native';

import {useTheme} from '@context/theme';

type Props = {
    value: boolean;
};

export default function SwitchIndicator({value}: Props) {
    const theme = useTheme();
    return (
        <Switch
            value={value}
            thumbColor={theme.onAccent}
            trackColor={{true: theme.accent, false: theme.secondaryText}}
        />
    );
}
