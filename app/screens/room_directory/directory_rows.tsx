import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';

import ListCell from '@components/list_cell';
import LoadingState from '@components/loading_state';
import {RESULT_LIST_PROPS} from '@components/search_layout';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {useScrollReset} from '@hooks/scroll_reset';
import {observeOwnMemberships} from '@queries/own_memberships';

import DirectoryRow from './directory_row';

import type {DirectoryRoom} from '@typings/room_details';

type Props = {
    searchTerm: string;
    rooms: DirectoryRoom[];
    isFetchingNextPage: boolean;
    onEndReached: () => void;
    onOpenRoom: (roomId: string) => void;
};

export default function DirectoryRows({searchTerm, rooms, isFetchingNextPage, onEndReached, onOpenRoom}: Props) {
    const session = useSession();
    const listRef = useScrollReset<DirectoryRoom>(searchTerm);
    const {data: memberships} = useLiveQuery(useMemo(() => observeOwnMemberships(session), [session]));

    // A room whose size changes between two requests can appear on two pages.
    const uniqueRooms = useMemo(() => [...new Map(rooms.map((room) => [room.roomId, room])).values()], [rooms]);

    return memberships && (
        <FlashList
            {...RESULT_LIST_PROPS}
            ref={listRef}
            data={uniqueRooms}
            renderItem={({item}) => (
                <DirectoryRow
                    key={item.roomId}
                    room={item}
                    membership={memberships.get(item.roomId) ?? 'leave'}
                    onOpen={onOpenRoom}
                />
            )}
            CellRendererComponent={ListCell}
            ListFooterComponent={isFetchingNextPage ? LoadingState : null}
            keyExtractor={(room) => room.roomId}
            onEndReached={onEndReached}
        />
    );
}
