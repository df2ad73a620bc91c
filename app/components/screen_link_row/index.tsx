import {use} from 'react';
import {View} from 'react-native';

import Icon from '@components/icon';
import OptionRow, {type OptionContent} from '@components/option_row';
import {OpenScreenNameContext} from '@context/open_screen_name';
import {createStylesHook} from '@context/theme';
import {useOpenScreen} from '@hooks/open_screen';

import type {MainStackParams} from '@typings/navigation';

type Props<Name extends keyof MainStackParams> = OptionContent & {
    screenName: Name;
    params?: MainStackParams[Name];
};

const useStyles = createStylesHook((theme) => ({
    selected: {backgroundColor: theme.accentTint},
    marker: {position: 'absolute', top: 0, bottom: 0, start: 0, width: 3, backgroundColor: theme.link},
}));

/** A row of Settings that opens a screen, and is marked while that screen is open beside the sidebar. */
export default function ScreenLinkRow<Name extends keyof MainStackParams>({screenName, params, ...content}: Props<Name>) {
    const styles = useStyles();
    const openScreen = useOpenScreen();
    const isOpen = use(OpenScreenNameContext) === screenName;

    return (
        <View style={isOpen && styles.selected}>
            <OptionRow
                {...content}
                aria-current={isOpen}
                trailing={<Icon name='chevron-right' />}
                onPress={() => openScreen(screenName, params)}
            />
            {isOpen && <View style={styles.marker} />}
        </View>
    );
}
