import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeTypingNames} from '@queries/typing';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    line: {height: 24, justifyContent: 'center', paddingHorizontal: 16},
});

function formatTyping(intl: IntlShape, [first, second, ...others]: string[]): string {
    if (second === undefined) {
        return intl.formatMessage({id: 'typing.one', defaultMessage: '{first} is typing…'}, {first});
    }
    return others.length === 0 ?
            intl.formatMessage({id: 'typing.two', defaultMessage: '{first} and {second} are typing…'}, {first, second}) :
            intl.formatMessage({id: 'typing.many', defaultMessage: '{first} and {count, plural, one {# other} other {# others}} are typing…'}, {first, count: others.length + 1});
}

/** Keeps its height while nobody is typing, so that the conversation does not jump. */
export default function TypingIndicator({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {data: names = []} = useLiveQuery(useMemo(() => observeTypingNames(session, roomId), [session, roomId]));

    return (
        <View
            aria-live='polite'
            style={styles.line}
        >
            {names.length > 0 && (
                <Text
                    variant='caption'
                    color='secondaryText'
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {formatTyping(intl, names)}
                </Text>
            )}
        </View>
    );
}
