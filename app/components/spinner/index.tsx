import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '@context/theme';

import type {ThemeColor} from '@constants/theme';

type Props = {
    size?: 'small' | 'large';
    color?: ThemeColor;
};

export default function Spinner({size = 'small', color = 'link'}: Props) {
    const intl = useIntl();
    const theme = useTheme();
    return (
        <ActivityIndicator
            size={size}
            color={theme[color]}
            accessible={true}
            role='progressbar'
            aria-label={intl.formatMessage({id: 'spinner.label', defaultMessage: 'Loading'})}
        />
    );
}
