import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {resetLogin} from '@admin/actions/users';
import ConfirmedRow from '@admin/components/confirmed_row';
import {getPersonName} from '@admin/utils/names';
import Banner from '@components/banner';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';

import HistoryLossWarning from './history_loss_warning';

import type {AdminUserDetails} from '@chancery/protocol/admin_api';
import type {ResetLoginResponse} from '@chancery/protocol/sign_in_api';

type CodeDelivery = ResetLoginResponse['codeDelivery'];

const EFFECTS = defineMessages<AdminUserDetails['signInMethod']>({
    code: {id: 'admin.reset.effect.code', defaultMessage: 'All their devices are signed out, and a sign-in code goes to {email}.'},
    password: {id: 'admin.reset.effect.password', defaultMessage: 'All their devices are signed out and their password stops working. A sign-in code goes to {email}, and they choose a new password.'},
    provider: {id: 'admin.reset.effect.provider', defaultMessage: "All their devices are signed out. They sign in again with their work account, whose password doesn't change."},
});

const OUTCOMES = defineMessages<CodeDelivery>({
    sent: {id: 'admin.reset.sent', defaultMessage: 'Signed out everywhere. A sign-in code was sent to {email}.'},
    failed: {id: 'admin.reset.failed', defaultMessage: "Signed out everywhere, but the e-mail couldn't be sent. They can ask for a code on the Sign-in screen."},
    not_applicable: {id: 'admin.reset.not_applicable', defaultMessage: 'Signed out everywhere.'},
});

const styles = StyleSheet.create({
    outcome: {marginHorizontal: 12, marginBottom: 12},
});

export default function ResetLoginRow({user}: {user: AdminUserDetails}) {
    const intl = useIntl();
    const session = useSession();
    const [codeDelivery, setCodeDelivery] = useState<CodeDelivery>();
    const {email} = user;
    const label = intl.formatMessage({id: 'admin.reset.label', defaultMessage: 'Reset login'});

    const confirmReset = async () => {
        const {data, error} = await resetLogin(session, user.userId);
        setCodeDelivery(data?.codeDelivery);
        return error ? {error} : {data: undefined};
    };

    if (!user.canResetLogin) {
        return (
            <OptionRow
                icon='lock-reset'
                label={label}
                description={email === null ?
                        intl.formatMessage({id: 'admin.reset.no_address', defaultMessage: 'Not available: the account has no e-mail address for a sign-in code.'}) :
                        intl.formatMessage({id: 'admin.reset.no_mail', defaultMessage: "Not available: this server isn't set up to send e-mail."})}
            />
        );
    }

    return (
        <>
            <ConfirmedRow
                icon='lock-reset'
                label={label}
                title={intl.formatMessage({id: 'admin.reset.title', defaultMessage: 'Reset the login of {name}?'}, {name: getPersonName(user)})}
                message={intl.formatMessage(EFFECTS[user.signInMethod], {email})}
                confirmLabel={intl.formatMessage({id: 'admin.reset.confirm', defaultMessage: 'Reset'})}
                onConfirm={confirmReset}
            >
                {!user.hasRecoveryKey && <HistoryLossWarning />}
            </ConfirmedRow>
            {codeDelivery && (
                <Banner
                    tone={codeDelivery === 'failed' ? 'error' : 'info'}
                    message={intl.formatMessage(OUTCOMES[codeDelivery], {email})}
                    style={styles.outcome}
                />
            )}
        </>
    );
}
