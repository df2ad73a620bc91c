import {useIntl} from 'react-intl';

import ScreenFrame from '@components/screen_frame';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import SearchPanel from './search_panel';

import type {MainScreenProps} from '@typings/navigation';

export default function MessageSearch({navigation}: MainScreenProps<'Search'>) {
    const intl = useIntl();

    return (
        <ScreenFrame
            title={intl.formatMessage(SEARCH_TITLE_MESSAGE)}
            subtitle={intl.formatMessage({id: 'search.all_rooms', defaultMessage: 'All conversations'})}
            testID='search.screen'
        >
            <SearchPanel onOpenRoom={(roomId) => navigation.navigate('Room', {roomId})} />
        </ScreenFrame>
    );
}
