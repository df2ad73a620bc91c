import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {fetchProfile} from '@actions/remote/users';
import {useSession} from '@context/session';
import {formatDeviceName} from '@encryption/sessions/device_name';
import {closeVerification} from '@encryption/verification/actions';
import {useAnnouncement} from '@hooks/announcement';
import {useRemoteQuery} from '@hooks/remote_query';

import CodeExchange from './code_exchange';
import {DESCRIPTIONS, TITLES} from './messages';
import StepDialog from './step_dialog';

import type {VerificationFlow} from '@chancery/crypto-engine/verification_messages';

function FlowDialog({userId, deviceName, step}: VerificationFlow) {
    const intl = useIntl();
    const session = useSession();
    const isOwnDevice = userId === session.account.userId;
    const {data: profile} = useRemoteQuery(['profile', userId], () => fetchProfile(session, userId), {enabled: !isOwnDevice});
    const values = isOwnDevice ?
            {peer: 'device', name: formatDeviceName(intl, deviceName)} :
            {peer: 'person', name: profile?.displayName ?? userId, userId};
    const dialogProps = {
        title: intl.formatMessage(TITLES[step.name], values),
        message: intl.formatMessage(DESCRIPTIONS[step.name === 'failed' ? step.reason : step.name], values),
        onClose: () => closeVerification(session),
    };
    useAnnouncement(dialogProps.title);

    return step.name === 'ready' ? (
        <CodeExchange
            {...dialogProps}
            step={step}
        />
    ) : (
        <StepDialog
            key={step.name}
            {...dialogProps}
            step={step}
        />
    );
}

/** Shows the verification in progress above any screen, whichever device started it. */
export default function VerificationDialog() {
    const flow = useStore(useSession().store, (state) => state.verification);
    return flow && (
        <FlowDialog
            key={flow.flowId}
            {...flow}
        />
    );
}
