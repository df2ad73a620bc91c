import {useState} from 'react';
import {useIntl} from 'react-intl';

import {checkSsoConfirmation, openSsoConfirmation} from '@actions/remote/reauthentication';
import Banner from '@components/banner';
import Dialog from '@components/dialog';
import {useDependencies} from '@context/dependencies';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useRemoteQuery} from '@hooks/remote_query';

import {MESSAGES} from './messages';

import type {ReauthenticationPrompt} from '@typings/reauthentication';

type Props = {
    prompt: ReauthenticationPrompt;
};

const POLL_INTERVAL_MS = 1_000;

export default function SsoDialog({prompt}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {authBrowser} = useDependencies();
    const [isWaiting, setIsWaiting] = useState(false);
    const opening = useAction(openSsoConfirmation);

    // Cross-origin isolation hides the outcome of the other window, so the server is polled for it.
    const polling = useRemoteQuery(['sso_confirmation'], () => checkSsoConfirmation(prompt), {
        enabled: isWaiting,
        gcTime: 0,
        refetchInterval: POLL_INTERVAL_MS,
        refetchIntervalInBackground: true,
    });
    const errorMessage = opening.errorMessage ?? polling.errorMessage;

    const openBrowser = () => {
        setIsWaiting(true);
        void opening.run(session, prompt, authBrowser);
    };

    return (
        <Dialog
            title={intl.formatMessage(MESSAGES.title)}
            message={intl.formatMessage({id: 'reauthentication.sso.message', defaultMessage: "To continue, sign in again on your organisation's sign-in page."})}
            action={{
                label: intl.formatMessage({id: 'reauthentication.sso.open', defaultMessage: 'Open sign-in page'}),
                isLoading: opening.isPending,
                onPress: openBrowser,
            }}
            onClose={prompt.cancel}
        >
            {isWaiting && (
                <Banner
                    tone={errorMessage === undefined ? 'info' : 'error'}
                    message={errorMessage ?? intl.formatMessage({id: 'reauthentication.sso.waiting', defaultMessage: 'Waiting for you to sign in…'})}
                />
            )}
        </Dialog>
    );
}
