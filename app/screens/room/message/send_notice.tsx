import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {acceptIdentityChange, deleteUnsentMessage, retryMessage} from '@actions/local/messages';
import Button from '@components/button';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {SendStatus, WaitReason} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';

type QueuedEventId = {
    roomId: string;
    txnId: string;
};

const WAIT_MESSAGES = defineMessages<Exclude<WaitReason, 'turn'>>({
    offline: {id: 'message.waiting.offline', defaultMessage: "Queued until you're back online"},
    earlier_failure: {id: 'message.waiting.earlier_failure', defaultMessage: 'Queued behind a message that failed'},
});

const styles = StyleSheet.create({
    text: {textAlign: 'right'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
});

function FailureNotice({roomId, txnId, errorCode}: QueuedEventId & {errorCode: ErrorCode}) {
    const intl = useIntl();
    const session = useSession();
    const hasIdentityChanged = errorCode === 'identity_changed';
    const retryAction = useAction(hasIdentityChanged ? acceptIdentityChange : retryMessage);
    const deleteAction = useAction(deleteUnsentMessage);
    const reason = retryAction.errorMessage ?? deleteAction.errorMessage ?? intl.formatMessage(ERROR_MESSAGES[errorCode]);
    const retryLabel = hasIdentityChanged ?
            intl.formatMessage({id: 'message.send_anyway', defaultMessage: 'Send anyway'}) :
            intl.formatMessage(COMMON_MESSAGES.retry);

    return (
        <>
            <Text
                role='alert'
                variant='caption'
                color='errorText'
                style={styles.text}
            >
                {intl.formatMessage({id: 'message.failed', defaultMessage: 'Not sent. {reason}'}, {reason})}
            </Text>
            <View style={styles.buttons}>
                <Button
                    variant='dangerLink'
                    size='compact'
                    icon='trash-can-outline'
                    label={intl.formatMessage({id: 'message.delete', defaultMessage: 'Delete'})}
                    onPress={() => deleteAction.run(session, roomId, txnId)}
                />
                <Button
                    variant='link'
                    size='compact'
                    icon='refresh'
                    label={retryLabel}
                    onPress={() => retryAction.run(session, roomId, txnId)}
                />
            </View>
        </>
    );
}

/** Says why a message has not been sent, and offers Retry and Delete once it has failed. */
export default function SendNotice({roomId, txnId, status}: QueuedEventId & {status: SendStatus}) {
    const intl = useIntl();

    if (status.state === 'failed') {
        return (
            <FailureNotice
                key={txnId}
                roomId={roomId}
                txnId={txnId}
                errorCode={status.errorCode}
            />
        );
    }
    return status.state === 'queued' && status.waitReason !== 'turn' && (
        <Text
            variant='caption'
            color='secondaryText'
            style={styles.text}
        >
            {intl.formatMessage(WAIT_MESSAGES[status.waitReason])}
        </Text>
    );
}
