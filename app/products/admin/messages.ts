import {defineMessages} from 'react-intl';

export const ADMIN_MESSAGES = defineMessages({
    title: {id: 'admin.title', defaultMessage: 'Admin console'},
    users: {id: 'admin.users', defaultMessage: 'Users'},
    rooms: {id: 'admin.rooms', defaultMessage: 'Rooms'},
    policy: {id: 'admin.policy', defaultMessage: 'Policy'},
    audit: {id: 'admin.audit', defaultMessage: 'Audit'},
    newUser: {id: 'admin.new_user', defaultMessage: 'New user'},
    email: {id: 'admin.email', defaultMessage: 'E-mail address'},
});
