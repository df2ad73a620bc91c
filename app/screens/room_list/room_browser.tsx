import {useDeferredValue, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import SearchField from '@components/search_field';
import SearchMessagesRow from '@search/components/search_messages_row';
import {searchItems} from '@utils/fuzzy_search';

import FilterChips from './filter_chips';
import NoMatches from './no_matches';
import {createRoomSorter} from './room_order';
import RoomRows from './room_rows';

import type {RoomFilter} from './room_filters';
import type {RoomSortOrder} from '@typings/preferences';
import type {RoomListRow} from '@typings/rooms';

type Props = {
    rooms: RoomListRow[];
    sortOrder: RoomSortOrder;
    openRoomId?: string;
    onOpenRoom: (roomId: string) => void;
};

const styles = StyleSheet.create({
    search: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 2},
});

function useSortedRooms({rooms, sortOrder, openRoomId}: Props): RoomListRow[] {
    const [sortRooms] = useState(() => createRoomSorter());
    const [retainedRoom, setRetainedRoom] = useState<RoomListRow>();
    const openRoom = rooms.find((room) => room.roomId === openRoomId);
    if (openRoom?.roomId !== retainedRoom?.roomId) {
        setRetainedRoom(openRoom);
    }
    return useMemo(() => sortRooms(rooms, sortOrder, retainedRoom), [sortRooms, rooms, sortOrder, retainedRoom]);
}

/** The rooms, with the search field and the filters that narrow them. */
export default function RoomBrowser(props: Props) {
    const {sortOrder, openRoomId, onOpenRoom} = props;
    const intl = useIntl();
    const [filter, setFilter] = useState<RoomFilter>();
    const [searchText, setSearchText] = useState('');
    const query = useDeferredValue(searchText.trim());
    const sortedRooms = useSortedRooms(props);
    const matchingRooms = useMemo(() => (
        searchItems(filter ? sortedRooms.filter(filter.matchesRoom) : sortedRooms, query, (room) => room.name)
    ), [sortedRooms, filter, query]);

    const showAllRooms = () => {
        setFilter(undefined);
        setSearchText('');
    };

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label={intl.formatMessage({id: 'room_list.search', defaultMessage: 'Search conversations'})}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            </View>
            <FilterChips
                selectedFilter={filter}
                onSelect={setFilter}
            />
            {query !== '' && <SearchMessagesRow query={query} />}
            {matchingRooms.length > 0 ? (
                <RoomRows
                    rooms={matchingRooms}
                    selectionKey={[sortOrder, filter?.label.id, query].join()}
                    openRoomId={openRoomId}
                    onOpenRoom={onOpenRoom}
                />
            ) : (
                <NoMatches
                    filter={query === '' ? filter : undefined}
                    onShowAll={showAllRooms}
                />
            )}
        </>
    );
}
