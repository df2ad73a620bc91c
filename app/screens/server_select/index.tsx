import {useState} from 'react';
import {useIntl} from 'react-intl';

import {selectServer} from '@actions/remote/session';
import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import TextField from '@components/text_field';
import {useDependencies} from '@context/dependencies';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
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
    const [address, setAddress] = useState(lastServerAddress ?? defaultServerAddress);
    const {run, isPending, errorCode, errorMessage, clearError} = useAction(selectServer);

    const changeAddress = (value: string) => {
        setAddress(value);
        clearError();
    };

    const submitAddress = async () => {
        if (!isPending) {
            await run(runtime, address);
        }
    };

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
                value={address}
                onChangeText={changeAddress}
                onSubmitEditing={submitAddress}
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
                onPress={submitAddress}
            />
        </SignInFrame>
    );
}
