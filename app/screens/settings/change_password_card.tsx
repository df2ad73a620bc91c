import {useIntl} from 'react-intl';

import {fetchCanChangePassword} from '@actions/remote/password';
import Card from '@components/card';
import Icon from '@components/icon';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';
import {useRemoteQuery} from '@hooks/remote_query';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

/** Shown only to an account whose password this server stores. */
export default function ChangePasswordCard() {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();
    const {data: canChangePassword} = useRemoteQuery(['can_change_password'], () => fetchCanChangePassword(session));

    return canChangePassword && (
        <Card>
            <OptionRow
                icon='form-textbox-password'
                label={intl.formatMessage(SIGN_IN_MESSAGES.changePassword)}
                trailing={(
                    <Icon
                        name='chevron-right'
                        color='secondaryText'
                    />
                )}
                onPress={() => openScreen('ChangePassword')}
            />
        </Card>
    );
}
