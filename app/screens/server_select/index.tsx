import {useIntl} from 'react-intl';

import {selectServer} from '@actions/remote/session';
import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import TextField from '@components/text_field';
import {useDependencies} from '@context/dependencies';
import {useRuntime} from '@context/runtime';
import {useSingleFieldForm} from '@hooks/single_field_form';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {SignOutReason} from '@typings/runtime';

type Props = {
    reason?: SignOutReason;
    lastServerAddress?: string;
};

export default function ServerSelect({reason, lastServerAddress}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const {defaultServerAddress} = useDependencies();
    const {fieldProps, submitForm, isPending, errorCode, errorMessage} = useSingleFieldForm({
        initialValue: lastServerAddress ?? defaultServerAddress,
        action: (address) => selectServer(runtime, address),
    });

    return (
        <SignInFrame
            title={intl.formatMessage(COMMON_MESSAGES.appName)}
            subtitle={intl.formatMessage({id: 'server_select.subtitle', defaultMessage: "Confidential messaging on your organisation's own server"})}
            reason={reason}
        >
            <TextField
                label={intl.formatMessage({id: 'server_select.address', defaultMessage: 'Server name or user ID'})}
                hint={intl.formatMessage({id: 'server_select.hint', defaultMessage: 'Such as example.org or @name:example.org'})}
                error={errorMessage}
                {...fieldProps}
                autoCapitalize='none'
                autoComplete='off'
                autoCorrect={false}
                inputMode='url'
                enterKeyHint='go'
            />
            <Button
                label={errorCode === 'unreachable' ?
                        intl.formatMessage(COMMON_MESSAGES.retry) :
                        intl.formatMessage({id: 'server_select.continue', defaultMessage: 'Continue'})}
                isLoading={isPending}
                onPress={submitForm}
            />
        </SignInFrame>
    );
}
