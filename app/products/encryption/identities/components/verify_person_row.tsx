import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import OptionRow from '@components/option_row';
import Spinner from '@components/spinner';
import {useSession} from '@context/session';
import {requestUserVerification} from '@encryption/verification/actions';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useAction} from '@hooks/action';
import {useRemoteQuery} from '@hooks/remote_query';

import {readIdentityState} from '../actions';

type Props = {
    userId: string;
};

/** A `Card` row that starts the verification of another person, or says that they are verified. */
export default function VerifyPersonRow({userId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const canSign = useStore(session.store, ({trust}) => trust?.isVerified && trust.hasIdentityKeys);
    const isFlowDone = useStore(session.store, ({verification}) => verification?.step.name === 'done');
    const {data: identityState} = useRemoteQuery(['identity_state', userId, isFlowDone], () => readIdentityState(session, userId));
    const {run, isPending, errorMessage} = useAction(requestUserVerification);

    if (identityState === 'verified') {
        return (
            <OptionRow
                icon='shield-check'
                label={intl.formatMessage(VERIFICATION_MESSAGES.verified)}
                description={intl.formatMessage({id: 'verify_person.verified', defaultMessage: 'You have confirmed who this person is.'})}
            />
        );
    }

    const description = canSign ?
            intl.formatMessage({id: 'verify_person.description', defaultMessage: 'Confirm who they are, face to face or on a call.'}) :
            intl.formatMessage({id: 'verify_person.unverified_device', defaultMessage: 'Verify your own device first.'});
    return (
        <OptionRow
            icon='shield-account-outline'
            label={intl.formatMessage({id: 'verify_person.label', defaultMessage: 'Verify this person'})}
            description={errorMessage ?? description}
            trailing={isPending && <Spinner />}
            disabled={isPending}
            onPress={canSign ? () => run(session, userId) : undefined}
        />
    );
}
