import {useIntl} from 'react-intl';

import Card from '@components/card';
import Icon from '@components/icon';
import OptionRow from '@components/option_row';
import {useOpenScreen} from '@hooks/open_screen';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import {useCanChangePassword} from './account_queries';

/** Shown only to an account whose password this server stores. */
export default function ChangePasswordCard() {
    const intl = useIntl();
    const openScreen = useOpenScreen();
    const {data: canChangePassword} = useCanChangePassword();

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
