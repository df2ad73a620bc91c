import NotificationsCard from '@notifications/components/notifications_card';

import IgnoredPeopleCard from './ignored_people_card';
import LanguageCard from './language_card';
import PrivateReceiptsCard from './private_receipts_card';

export default function PreferenceCards() {
    return (
        <>
            <NotificationsCard />
            <PrivateReceiptsCard />
            <LanguageCard />
            <IgnoredPeopleCard />
        </>
    );
}
