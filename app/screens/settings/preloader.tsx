import {useAdminFlag} from '@admin/hooks/admin_flag';

import {useCanChangePassword, useOwnProfile} from './account_queries';

/** Mounted once. It keeps the queries that decide the rows of Settings cached, so that the list does not shift when it opens. */
export default function SettingsPreloader() {
    useOwnProfile();
    useCanChangePassword();
    useAdminFlag();
    return null;
}
