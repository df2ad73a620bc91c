import {useDeferredValue, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Banner from '@components/banner';
import LoadingState from '@components/loading_state';
import SearchField from '@components/search_field';
import {useRemoteQuery} from '@hooks/remote_query';
import {useIsWideLayout} from '@hooks/wide_layout';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {languageStore} from '@store/language_store';
import {searchItems} from '@utils/fuzzy_search';

import CategoryTabs, {FIRST_GROUP} from './category_tabs';
import {loadEmojiEntries, type EmojiEntry} from './emoji_data';
import EmojiGrid from './emoji_grid';

type Props = {
    onSelect: (emoji: string) => void;
};

const styles = StyleSheet.create({
    grid: {height: 264},
});

function selectEntries(entries: EmojiEntry[], query: string, group: number): EmojiEntry[] {
    return query === '' ? entries.filter((entry) => entry.group === group) : searchItems(entries, query, (entry) => entry.searchText);
}

export default function EmojiBrowser({onSelect}: Props) {
    const intl = useIntl();
    const isWide = useIsWideLayout();
    const [text, setText] = useState('');
    const [group, setGroup] = useState(FIRST_GROUP);
    const query = useDeferredValue(text.trim());
    const language = useStore(languageStore, (state) => state.language);
    const loadEntries = () => loadEmojiEntries(language);
    const {data: allEntries, isFetching, refetch} = useRemoteQuery(['emoji_entries', language], loadEntries, {staleTime: Infinity});
    const entries = useMemo(() => allEntries && selectEntries(allEntries, query, group), [allEntries, query, group]);

    const selectGroup = (selectedGroup: number) => {
        setText('');
        setGroup(selectedGroup);
    };

    return (
        <>
            <SearchField
                label={intl.formatMessage({id: 'emoji_picker.search', defaultMessage: 'Search emoji'})}
                value={text}
                onChangeText={setText}
                autoFocus={isWide}
            />
            <CategoryTabs
                selectedGroup={query === '' ? group : undefined}
                onSelect={selectGroup}
            />
            <View style={styles.grid}>
                {entries && (
                    <EmojiGrid
                        key={`${group}:${query}`}
                        entries={entries}
                        onSelect={onSelect}
                    />
                )}
                {!entries && (isFetching ? <LoadingState /> : (
                    <Banner
                        tone='error'
                        message={intl.formatMessage({id: 'emoji_picker.failed', defaultMessage: "Can't load the emoji. Check your connection."})}
                        action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: () => void refetch()}}
                    />
                ))}
            </View>
        </>
    );
}
