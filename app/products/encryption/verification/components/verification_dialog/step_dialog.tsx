import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Dialog from '@components/dialog';
import Icon from '@components/icon';
import Spinner from '@components/spinner';
import {useSession} from '@context/session';
import {answerVerification, type VerificationAnswer} from '@encryption/verification/actions';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import SymbolGrid from './symbol_grid';

import type {VerificationStep} from '@chancery/crypto-engine/verification_messages';
import type {ComponentProps} from 'react';

type Step = Exclude<VerificationStep, {name: 'ready'}>;

type Props = {
    step: Step;
    title: string;
    message: string;
    onClose: () => void;
};

type StepLayout = {
    icon?: ComponentProps<typeof Icon>;
    action?: {label: MessageDescriptor; answer: VerificationAnswer};
    closeLabel?: MessageDescriptor;
};

const LABELS = defineMessages({
    accept: {id: 'verification.accept', defaultMessage: 'Continue'},
    decline: {id: 'verification.decline', defaultMessage: 'Decline'},
    confirmScan: {id: 'verification.confirm_scan', defaultMessage: 'Yes, it worked'},
    rejectScan: {id: 'verification.reject_scan', defaultMessage: 'No'},
    confirmEmoji: {id: 'verification.confirm_emoji', defaultMessage: 'They match'},
    rejectEmoji: {id: 'verification.reject_emoji', defaultMessage: "They don't match"},
});

const LAYOUTS: Record<Step['name'], StepLayout> = {
    incoming: {action: {label: LABELS.accept, answer: 'accept'}, closeLabel: LABELS.decline},
    requested: {},
    scanned: {action: {label: LABELS.confirmScan, answer: 'confirm'}, closeLabel: LABELS.rejectScan},
    reciprocated: {icon: {name: 'check-circle-outline', color: 'successText'}},
    comparing: {action: {label: LABELS.confirmEmoji, answer: 'confirm'}, closeLabel: LABELS.rejectEmoji},
    waiting: {},
    done: {icon: {name: 'shield-check', color: 'successText'}, closeLabel: VERIFICATION_MESSAGES.done},
    failed: {icon: {name: 'shield-alert-outline', color: 'errorText'}, closeLabel: COMMON_MESSAGES.close},
};

const styles = StyleSheet.create({
    illustration: {alignItems: 'center', paddingVertical: 12},
});

export default function StepDialog({step, title, message, onClose}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(answerVerification);
    const {icon, action, closeLabel} = LAYOUTS[step.name];

    return (
        <Dialog
            title={title}
            message={message}
            action={action && {
                label: intl.formatMessage(action.label),
                isLoading: isPending,
                onPress: () => void run(session, action.answer),
            }}
            closeLabel={closeLabel && intl.formatMessage(closeLabel)}
            onClose={action?.answer === 'confirm' && !errorMessage ? () => run(session, 'reject') : onClose}
        >
            {!action && (
                <View style={styles.illustration}>
                    {icon ? (
                        <Icon
                            {...icon}
                            size={64}
                        />
                    ) : <Spinner size='large' />}
                </View>
            )}
            {step.name === 'comparing' && <SymbolGrid symbols={step.symbols} />}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </Dialog>
    );
}
