import {useIntl} from 'react-intl';

import Card from '@components/card';
import ScreenLinkRow from '@components/screen_link_row';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import {useCanChangePassword} from './account_queries';

/** Shown only to an account whose password this server stores. */
export default function ChangePasswordCard() {
    const intl = useIntl();
    const canChangePassword = useCanChangePassword();

    return canChangePassword && (
        <Card>
            <ScreenLinkRow
                icon='form-textbox-password'
                label={intl.formatMessage(SIGN_IN_MESSAGES.changePassword)}
                screenName='ChangePassword'
            />
        </Card>
    );
}
