import {useIntl} from 'react-intl';

import LinkRow from '@components/link_row';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';
import {setSearchText} from '@search/actions';

type Props = {
    query: string;
};

/** Continues a search for a room's name in the messages of all rooms. */
export default function SearchMessagesRow({query}: Props) {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();

    const openSearch = () => {
        setSearchText(session, query);
        openScreen('Search');
    };

    return (
        <LinkRow
            icon='text-search'
            label={intl.formatMessage({id: 'search.in_messages', defaultMessage: 'Search in messages'})}
            onPress={openSearch}
        />
    );
}
