import {ScrollView, View} from 'react-native';

import CenteredHeading from '@components/centered_heading';
import Icon, {type IconName} from '@components/icon';
import Seal from '@components/seal';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    description: string;

    /** Defaults to the app's seal. */
    icon?: IconName;

    /** The buttons for the next step. */
    children?: ReactNode;
};

const ILLUSTRATION_SIZE = 80;

const useStyles = createStylesHook((theme) => ({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24},
    illustration: {
        width: ILLUSTRATION_SIZE,
        height: ILLUSTRATION_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: theme.accentTint,
    },
}));

export default function EmptyState({title, description, icon, children}: Props) {
    const styles = useStyles();
    return (
        <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps='handled'
        >
            {icon ? (
                <View style={styles.illustration}>
                    <Icon
                        name={icon}
                        size={40}
                        color='link'
                    />
                </View>
            ) : <Seal size={ILLUSTRATION_SIZE} />}
            <CenteredHeading
                title={title}
                description={description}
            />
            {children}
        </ScrollView>
    );
}
