import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import IconButton from '@components/icon_button';
import {useIsWideLayout} from '@hooks/wide_layout';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

/** A narrow header has no space for it. Room details lead to the search there. */
export default function SearchButton({roomId}: Props) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    return useIsWideLayout() && (
        <IconButton
            icon='magnify'
            label={intl.formatMessage(SEARCH_TITLE_MESSAGE)}
            onPress={() => navigation.navigate('RoomSearch', {roomId})}
        />
    );
}
