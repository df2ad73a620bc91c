import {useState} from 'react';
import {useIntl} from 'react-intl';

import {fetchRooms} from '@admin/actions/rooms';
import AdminFrame from '@admin/components/admin_frame';
import {ADMIN_MESSAGES} from '@admin/messages';
import AuditTab from '@admin/screens/audit';
import PolicyTab from '@admin/screens/policy';
import RoomSearchList from '@admin/screens/rooms';
import UsersTab from '@admin/screens/users';
import {getServerName} from '@chancery/protocol/identifiers';
import DiscardGuard from '@components/discard_guard';
import {useSession} from '@context/session';

import TabStrip from './tab_strip';

import type {AdminTab, MainScreenProps} from '@typings/navigation';

const TABS: AdminTab[] = ['users', 'rooms', 'policy', 'audit'];

export default function AdminConsole({navigation, route}: MainScreenProps<'Admin'>) {
    const intl = useIntl();
    const session = useSession();

    // Held here, so that it survives a change of tab.
    const [serverText, setServerText] = useState('');
    const tab = TABS.includes(route.params.tab) ? route.params.tab : 'users';

    return (
        <AdminFrame
            title={intl.formatMessage(ADMIN_MESSAGES.title)}
            subtitle={getServerName(session.account.userId)}
            testID='admin.screen'
        >
            <TabStrip
                tabs={TABS}
                activeTab={tab}
                onSelect={(selectedTab) => navigation.setParams({tab: selectedTab})}
            />
            {tab === 'users' && <UsersTab />}
            {tab === 'rooms' && (
                <RoomSearchList
                    queryKey={['rooms']}
                    emptyDescription={intl.formatMessage({id: 'admin.rooms.empty', defaultMessage: 'Every room that someone in your organisation creates or joins appears here.'})}
                    fetchPage={(query) => fetchRooms(session, query)}
                />
            )}
            {tab === 'policy' && (
                <PolicyTab
                    serverText={serverText}
                    onChangeServerText={setServerText}
                />
            )}
            {tab === 'audit' && <AuditTab />}
            <DiscardGuard hasUnsavedInput={serverText.trim() !== ''} />
        </AdminFrame>
    );
}
