import {useState} from 'react';
import {useIntl} from 'react-intl';

import {searchRoomDirectory} from '@actions/remote/room_directory';
import {MAX_ROOM_NAME_LENGTH} from '@chancery/protocol/limits';
import Banner from '@components/banner';
import LoadingState from '@components/loading_state';
import ScreenFrame from '@components/screen_frame';
import SearchLayout from '@components/search_layout';
import {useSession} from '@context/session';
import {useDebouncedValue} from '@hooks/debounced_value';
import {useRemotePages} from '@hooks/remote_pages';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import DirectoryRows from './directory_rows';
import EmptyDirectory from './empty_directory';

import type {MainScreenProps} from '@typings/navigation';

const SEARCH_DEBOUNCE_MS = 200;

export default function RoomDirectory({navigation}: MainScreenProps<'RoomDirectory'>) {
    const intl = useIntl();
    const session = useSession();
    const [term, setTerm] = useState('');
    const searchTerm = useDebouncedValue(term.trim().slice(0, MAX_ROOM_NAME_LENGTH), SEARCH_DEBOUNCE_MS);
    const {items: rooms, isFetchingNextPage, errorMessage, loadNextPage, retryRequest} = useRemotePages(
        ['room_directory', searchTerm],
        (token) => searchRoomDirectory(session, searchTerm, token),
    );

    const openRoom = (roomId: string) => {
        if (navigation.isFocused()) {
            navigation.replace('Room', {roomId});
        }
    };

    return (
        <ScreenFrame
            title={intl.formatMessage(ROOM_MESSAGES.directory)}
            testID='room_directory.screen'
        >
            <SearchLayout
                label={intl.formatMessage({id: 'room_directory.search', defaultMessage: 'Search by name or topic'})}
                value={term}
                onChangeText={setTerm}
                banner={errorMessage !== undefined && (
                    <Banner
                        tone='error'
                        message={errorMessage}
                        action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: retryRequest}}
                    />
                )}
            >
                {!rooms && errorMessage === undefined && <LoadingState />}
                {rooms?.length === 0 && (
                    <EmptyDirectory
                        hasSearchTerm={searchTerm !== ''}
                        onCreateRoom={() => navigation.replace('NewRoom')}
                    />
                )}
                {rooms && rooms.length > 0 && (
                    <DirectoryRows
                        searchTerm={searchTerm}
                        rooms={rooms}
                        isFetchingNextPage={isFetchingNextPage}
                        onEndReached={loadNextPage}
                        onOpenRoom={openRoom}
                    />
                )}
            </SearchLayout>
        </ScreenFrame>
    );
}
