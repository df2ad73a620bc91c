import {ScrollView, View} from 'react-native';

import Header from '@components/header';
import {FORM_MAX_WIDTH} from '@constants/layout';
import {createStylesHook} from '@context/theme';

import type {ReactNode} from 'react';

type Props = {
    title: string;

    /** Uses the backdrop of the screens beside the sidebar. */
    isPane?: boolean;
    testID: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    screen: {flex: 1, backgroundColor: theme.header},
    pane: {backgroundColor: theme.surface},
    content: {alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH, gap: 16, padding: 16},
}));

/** A header above a scrolling column of cards. */
export default function SettingsFrame({title, isPane = false, testID, children}: Props) {
    const styles = useStyles();
    return (
        <View
            style={[styles.screen, isPane && styles.pane]}
            testID={testID}
        >
            <Header title={title} />
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
    );
}
