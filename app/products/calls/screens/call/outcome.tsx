import {useIntl, type IntlShape} from 'react-intl';

import {dismissCallOutcome, startCall} from '@calls/actions';
import {OUTCOME_DESCRIPTIONS, OUTCOME_TITLES} from '@calls/messages';
import {MAX_CALL_PARTICIPANTS} from '@chancery/protocol/calls';
import Button from '@components/button';
import PermissionDialog from '@components/permission_dialog';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {ThemeProvider} from '@context/theme';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {CallOutcome, LocalCall} from '@calls/types';

type Props = {
    call: LocalCall;
    outcome: CallOutcome;
    onVerify: () => void;
};

const FINAL_REASONS = new Set<CallOutcome['reason']>(['remote_hangup', 'other_device', 'not_permitted', 'unverified']);

/** Returns undefined for the outcomes that have no view of their own. */
function formatDescription(intl: IntlShape, outcome: CallOutcome): string | undefined {
    switch (outcome.reason) {
        case 'left':
        case 'microphone':
            return undefined;
        case 'error':
            return intl.formatMessage(ERROR_MESSAGES[outcome.errorCode]);
        case 'full':
            return intl.formatMessage({id: 'calls.outcome.full.description', defaultMessage: 'A call can have up to {limit} people. You can join when someone leaves.'}, {limit: MAX_CALL_PARTICIPANTS});
        default:
            return intl.formatMessage(OUTCOME_DESCRIPTIONS[outcome.reason]);
    }
}

export default function Outcome({call, outcome, onVerify}: Props) {
    const intl = useIntl();
    const session = useSession();
    const description = formatDescription(intl, outcome);
    const closeOutcome = () => dismissCallOutcome(session);

    if (outcome.reason === 'microphone') {
        return (
            <ThemeProvider>
                <PermissionDialog
                    name='microphone'
                    status={outcome.refusal}
                    onClose={closeOutcome}
                />
            </ThemeProvider>
        );
    }
    return description !== undefined && (
        <StepView
            icon={outcome.state === 'failed' ? 'phone-alert-outline' : 'phone-hangup-outline'}
            tone={outcome.state === 'failed' ? 'error' : 'info'}
            title={intl.formatMessage(OUTCOME_TITLES[outcome.reason])}
            description={description}
        >
            {outcome.reason === 'unverified' && (
                <Button
                    label={intl.formatMessage({id: 'calls.outcome.verify', defaultMessage: 'Verify'})}
                    onPress={onVerify}
                />
            )}
            {!FINAL_REASONS.has(outcome.reason) && (
                <Button
                    label={call.isGroup ? intl.formatMessage(COMMON_MESSAGES.retry) : intl.formatMessage({id: 'calls.outcome.call_again', defaultMessage: 'Call again'})}
                    onPress={() => startCall(session, call.roomId, call.isVideo ? 'video' : 'voice')}
                />
            )}
            <Button
                variant='secondary'
                label={intl.formatMessage(COMMON_MESSAGES.close)}
                onPress={closeOutcome}
            />
        </StepView>
    );
}
