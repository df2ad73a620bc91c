import {defineMessages} from 'react-intl';

export const MESSAGES = defineMessages({
    title: {id: 'reauthentication.title', defaultMessage: "Confirm it's you"},
    confirm: {id: 'reauthentication.confirm', defaultMessage: 'Confirm'},
});
