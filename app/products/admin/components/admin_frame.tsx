import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import {useAdminFlag} from '@admin/hooks/admin_flag';
import Button from '@components/button';
import EmptyState from '@components/empty_state';
import ScreenFrame, {type ScreenFrameProps} from '@components/screen_frame';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import QueryResult from './query_result';

import type {MainNavigation} from '@typings/navigation';

/** The header of a console screen. It mounts `children` only while the server reports the admin flag. */
export default function AdminFrame({children, ...frameProps}: ScreenFrameProps) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    const flagQuery = useAdminFlag();

    if (flagQuery.data === false) {
        return (
            <EmptyState
                icon='shield-lock-outline'
                title={intl.formatMessage({id: 'admin.denied.title', defaultMessage: 'For administrators only'})}
                description={intl.formatMessage({id: 'admin.denied.description', defaultMessage: "Your account isn't an administrator of this organisation. An administrator can change that."})}
            >
                <Button
                    label={intl.formatMessage(COMMON_MESSAGES.close)}
                    onPress={() => navigation.popToTop()}
                />
            </EmptyState>
        );
    }

    return (
        <ScreenFrame {...frameProps}>
            <QueryResult query={flagQuery}>{() => children}</QueryResult>
        </ScreenFrame>
    );
}
