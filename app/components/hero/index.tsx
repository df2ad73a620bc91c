import {StyleSheet, View} from 'react-native';

import CenteredHeading from '@components/centered_heading';

import type {ReactNode} from 'react';

type Props = {
    avatar: ReactNode;
    title: string;
    description?: string;

    /** `Tag` elements. */
    children: ReactNode;
};

export const HERO_AVATAR_SIZE = 80;

const styles = StyleSheet.create({
    hero: {alignItems: 'center', gap: 12, paddingTop: 8},
    tags: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8},
});

/** The centred block that introduces a room or a person at the top of a screen. */
export default function Hero({avatar, title, description, children}: Props) {
    return (
        <View style={styles.hero}>
            {avatar}
            <CenteredHeading
                title={title}
                description={description}
            />
            <View style={styles.tags}>{children}</View>
        </View>
    );
}
