import {useAdminFlag} from '@admin/hooks/admin_flag';

import {useCanChangePassword, useOwnProfile} from './account_queries';

/** Mounted once. It fetches what decides the rows of Settings, so that the list is complete when it opens, also offline. */
export default function SettingsPreloader() {
    useOwnProfile();
    useCanChangePassword();
    useAdminFlag();
    return null;
}
