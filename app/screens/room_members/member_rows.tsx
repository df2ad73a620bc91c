import {FlashList, type ViewToken} from '@shopify/flash-list';
import {useCallback, useState} from 'react';

import ListCell from '@components/list_cell';
import {RESULT_LIST_PROPS} from '@components/search_layout';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useUsersWithoutIdentity} from '@hooks/users_without_identity';

import MemberRow from './member_row';

import type {RoomDetails, RoomMember} from '@typings/room_details';

type Props = {
    details: RoomDetails;
    members: RoomMember[];
};

const SCROLL_DEBOUNCE_MS = 200;

export default function MemberRows({details, members}: Props) {
    // Keys are queried for the visible rows only, so that the cost does not depend on the size of the room.
    const [visibleUserIds, setVisibleUserIds] = useState<string[]>([]);
    const queriedUserIds = useDebouncedValue(visibleUserIds, SCROLL_DEBOUNCE_MS);
    const userIdsWithoutIdentity = useUsersWithoutIdentity(details.room.isEncrypted ? queriedUserIds : []);
    const trackVisibleRows = useCallback(({viewableItems}: {viewableItems: Array<ViewToken<RoomMember>>}) => {
        setVisibleUserIds(viewableItems.map(({key}) => key));
    }, []);

    return (
        <FlashList
            {...RESULT_LIST_PROPS}
            data={members}
            renderItem={({item}) => (
                <MemberRow
                    details={details}
                    member={item}
                    lacksIdentity={userIdsWithoutIdentity.includes(item.userId)}
                />
            )}
            CellRendererComponent={ListCell}
            keyExtractor={(member) => member.userId}
            onViewableItemsChanged={trackVisibleRows}
        />
    );
}
