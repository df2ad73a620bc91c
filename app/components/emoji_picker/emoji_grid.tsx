import {FlashList} from '@shopify/flash-list';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import ListCell from '@components/list_cell';
import Text from '@components/text';

import EmojiButton from './emoji_button';

import type {EmojiEntry} from './emoji_data';

type Props = {
    entries: EmojiEntry[];
    onSelect: (emoji: string) => void;
};

const COLUMN_COUNT = 7;

const styles = StyleSheet.create({
    emptyText: {paddingTop: 32, textAlign: 'center'},
});

/** Uses the gesture handler's scroll view, because React Native's own does not scroll inside a bottom sheet on Android. */
export default function EmojiGrid({entries, onSelect}: Props) {
    const intl = useIntl();
    if (entries.length === 0) {
        return (
            <Text
                role='status'
                color='secondaryText'
                style={styles.emptyText}
            >
                {intl.formatMessage({id: 'emoji_picker.no_matches', defaultMessage: 'No emoji found. Try another word.'})}
            </Text>
        );
    }

    return (
        <FlashList
            data={entries}
            numColumns={COLUMN_COUNT}
            keyExtractor={(entry) => entry.emoji}
            renderItem={({item}) => (
                <EmojiButton
                    emoji={item.emoji}
                    label={item.label}
                    onSelect={onSelect}
                />
            )}
            renderScrollComponent={ScrollView}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps='handled'
        />
    );
}
