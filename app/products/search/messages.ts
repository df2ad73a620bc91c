import {defineMessage} from 'react-intl';

export const SEARCH_TITLE_MESSAGE = defineMessage({id: 'search.title', defaultMessage: 'Search messages'});
