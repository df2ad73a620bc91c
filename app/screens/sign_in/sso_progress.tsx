import {defineMessages, useIntl} from 'react-intl';

import {dismissSsoProgress, signInWithSso} from '@actions/remote/sso';
import Banner from '@components/banner';
import Button from '@components/button';
import SignInFrame from '@components/sign_in_frame';
import Spinner from '@components/spinner';
import {useRuntime} from '@context/runtime';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import type {SsoState} from '@typings/runtime';

type Props = {
    sso: SsoState;
};

const TITLES = defineMessages<SsoState['step']>({
    browser: {id: 'sso.browser.title', defaultMessage: 'One moment'},
    login: {id: 'sso.login.title', defaultMessage: 'Signing you in'},
    failed: {id: 'sso.failed.title', defaultMessage: 'Not signed in'},
});

const SUBTITLES = defineMessages<SsoState['step']>({
    browser: {id: 'sso.browser.subtitle', defaultMessage: 'Continue with {providerName} in your browser.'},
    login: {id: 'sso.login.subtitle', defaultMessage: 'This device is being set up.'},
    failed: {id: 'sso.failed.subtitle', defaultMessage: "Signing in with {providerName} wasn't completed."},
});

export default function SsoProgress({sso}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();

    return (
        <SignInFrame
            title={intl.formatMessage(TITLES[sso.step])}
            subtitle={intl.formatMessage(SUBTITLES[sso.step], {providerName: sso.provider.name})}
        >
            {sso.step === 'failed' ? (
                <>
                    <Banner
                        tone='error'
                        message={intl.formatMessage(ERROR_MESSAGES[sso.errorCode])}
                    />
                    <Button
                        label={intl.formatMessage(COMMON_MESSAGES.retry)}
                        onPress={() => signInWithSso(runtime, sso.provider)}
                    />
                </>
            ) : <Spinner size='large' />}
            {sso.step !== 'login' && (
                <Button
                    variant='link'
                    size='compact'
                    label={intl.formatMessage(SIGN_IN_MESSAGES.back)}
                    onPress={() => dismissSsoProgress(runtime)}
                />
            )}
        </SignInFrame>
    );
}
