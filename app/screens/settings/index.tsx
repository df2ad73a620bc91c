import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';

import AdminCard from '@admin/components/admin_card';
import Card from '@components/card';
import Header from '@components/header';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import RecoveryCard from '@encryption/recovery/components/recovery_card';
import DevicesCard from '@encryption/sessions/components/devices_card';
import NotificationsCard from '@notifications/components/notifications_card';
import PermissionBanner from '@notifications/components/permission_banner';

import ChangePasswordCard from './change_password_card';
import IgnoredPeopleCard from './ignored_people_card';
import LanguageCard from './language_card';
import PrivateReceiptsCard from './private_receipts_card';
import ProfileBlock from './profile_block';
import SignOutRow from './sign_out_row';

const useStyles = createStylesHook((theme) => ({
    screen: {flex: 1, backgroundColor: theme.header},
    content: {gap: 16, padding: 16},
}));

export default function Settings() {
    const intl = useIntl();
    const styles = useStyles();
    const {account} = useSession();

    return (
        <View
            style={styles.screen}
            testID='settings.screen'
        >
            <Header title={intl.formatMessage({id: 'settings.title', defaultMessage: 'Settings'})} />
            <ScrollView contentContainerStyle={styles.content}>
                <PermissionBanner />
                <Card><ProfileBlock /></Card>
                <Card>
                    <OptionRow
                        icon='domain'
                        label={intl.formatMessage({id: 'settings.server', defaultMessage: 'Server'})}
                        description={account.server.name}
                    />
                </Card>
                <AdminCard />
                <DevicesCard />
                <RecoveryCard />
                <NotificationsCard />
                <PrivateReceiptsCard />
                <IgnoredPeopleCard />
                <LanguageCard />
                <ChangePasswordCard />
                <Card><SignOutRow /></Card>
            </ScrollView>
        </View>
    );
}
