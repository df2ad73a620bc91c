import {StyleSheet, View} from 'react-native';

import {isUserId} from '@chancery/protocol/identifiers';
import Avatar from '@components/avatar';
import Icon from '@components/icon';
import Text from '@components/text';
import Touchable from '@components/touchable';
import UserIdText from '@components/user_id_text';
import {useHasLargeText} from '@context/font_scale';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    subtitle: string;
    avatarUrl?: string | null;

    /** `Tag` elements. */
    tags: ReactNode;
} & ({onPress: () => void} | {action: ReactNode});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: 16, paddingEnd: 12, paddingVertical: 8},
    texts: {flex: 1},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4},
    title: {flexShrink: 1},
});

/** A person or a room. It either opens their screen or ends in a control. */
export default function ListRow({title, subtitle, avatarUrl, tags, ...props}: Props) {
    const hasLargeText = useHasLargeText();
    const content = (
        <>
            <Avatar
                name={title}
                avatarUrl={avatarUrl ?? undefined}
                size={40}
            />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text
                        color='headerText'
                        numberOfLines={hasLargeText ? 4 : 2}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    {tags}
                </View>
                {isUserId(subtitle) ? <UserIdText userId={subtitle} /> : (
                    <Text
                        variant='secondary'
                        color='secondaryText'
                    >
                        {subtitle}
                    </Text>
                )}
            </View>
        </>
    );

    if ('action' in props) {
        return <View style={styles.row}>{content}{props.action}</View>;
    }
    return (
        <Touchable
            role='button'
            onPress={props.onPress}
            style={styles.row}
        >
            {content}
            {!hasLargeText && <Icon name='chevron-right' />}
        </Touchable>
    );
}
