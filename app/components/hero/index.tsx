import {StyleSheet, View} from 'react-native';

import Text from '@components/text';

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
    texts: {alignSelf: 'stretch', gap: 4},
    centered: {textAlign: 'center'},
    tags: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8},
});

/** The centred block that introduces a room or a person at the top of a screen. */
export default function Hero({avatar, title, description, children}: Props) {
    return (
        <View style={styles.hero}>
            {avatar}
            <View style={styles.texts}>
                <Text
                    role='heading'
                    aria-level={2}
                    variant='title'
                    color='headerText'
                    style={styles.centered}
                >
                    {title}
                </Text>
                {Boolean(description) && (
                    <Text
                        color='secondaryText'
                        selectable={true}
                        style={styles.centered}
                    >
                        {description}
                    </Text>
                )}
            </View>
            <View style={styles.tags}>{children}</View>
        </View>
    );
}
