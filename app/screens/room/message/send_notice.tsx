import {useMemo} from 'react';
import {defineMessage, defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {acceptIdentityChange, deleteUnsentMessage, retryMessage, skipUnreachableServers} from '@actions/local/messages';
import Button from '@components/button';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useLiveQuery} from '@hooks/live_query';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {ERROR_MESSAGES} from '@i18n/error_messages';
import {observeAwaitedServers} from '@queries/unreachable_servers';

import type {SendStatus, WaitReason} from '@typings/timeline';
import type {ActionResult, ErrorCode} from '@utils/errors';

type QueuedEventId = {
    roomId: string;
    txnId: string;
};

type ActionableNoticeProps = QueuedEventId & {
    reason: string;
    isFailure: boolean;
    sendLabel: string;
    sendMessage: () => Promise<ActionResult>;
};

const WAIT_MESSAGES = defineMessages<Exclude<WaitReason, 'remote_server' | 'turn'>>({
    offline: {id: 'message.waiting.offline', defaultMessage: "Queued until you're back online"},
    earlier_failure: {id: 'message.waiting.earlier_failure', defaultMessage: 'Queued behind a message that failed'},
    earlier_remote_server: {id: 'message.waiting.earlier_remote_server', defaultMessage: 'Queued behind a message that is waiting'},
});
const SEND_ANYWAY_MESSAGE = defineMessage({id: 'message.send_anyway', defaultMessage: 'Send anyway'});

const styles = StyleSheet.create({
    text: {textAlign: 'right'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
});

function ActionableNotice({roomId, txnId, reason, isFailure, sendLabel, sendMessage}: ActionableNoticeProps) {
    const intl = useIntl();
    const session = useSession();
    const sendAction = useAction(sendMessage);
    const deleteAction = useAction(deleteUnsentMessage);

    return (
        <>
            <Text
                role={isFailure ? 'alert' : 'status'}
                variant='caption'
                color={isFailure ? 'errorText' : 'secondaryText'}
                style={styles.text}
            >
                {intl.formatMessage(
                    {id: 'message.failed', defaultMessage: 'Not sent. {reason}'},
                    {reason: sendAction.errorMessage ?? deleteAction.errorMessage ?? reason},
                )}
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
                    label={sendLabel}
                    onPress={() => sendAction.run()}
                />
            </View>
        </>
    );
}

function FailureNotice({roomId, txnId, errorCode}: QueuedEventId & {errorCode: ErrorCode}) {
    const intl = useIntl();
    const session = useSession();
    const hasIdentityChanged = errorCode === 'identity_changed';
    const resendMessage = hasIdentityChanged ? acceptIdentityChange : retryMessage;
    return (
        <ActionableNotice
            roomId={roomId}
            txnId={txnId}
            reason={intl.formatMessage(ERROR_MESSAGES[errorCode])}
            isFailure={true}
            sendLabel={intl.formatMessage(hasIdentityChanged ? SEND_ANYWAY_MESSAGE : COMMON_MESSAGES.retry)}
            sendMessage={() => resendMessage(session, roomId, txnId)}
        />
    );
}

function RemoteServerNotice({roomId, txnId}: QueuedEventId) {
    const intl = useIntl();
    const session = useSession();
    const {data: serverNames = []} = useLiveQuery(useMemo(() => observeAwaitedServers(session, roomId), [session, roomId]));
    return serverNames.length > 0 && (
        <ActionableNotice
            roomId={roomId}
            txnId={txnId}
            reason={intl.formatMessage(
                {id: 'message.waiting.remote_server', defaultMessage: 'It will go as soon as {serverNames} can be reached. If you send it now, people there may never be able to read it.'},
                {serverNames: intl.formatList(serverNames)},
            )}
            isFailure={false}
            sendLabel={intl.formatMessage(SEND_ANYWAY_MESSAGE)}
            sendMessage={() => skipUnreachableServers(session, roomId, serverNames)}
        />
    );
}

/** Says why a message has not been sent, and offers to send or delete one that has failed or waits for another server. */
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
    if (status.state !== 'queued' || status.waitReason === 'turn') {
        return null;
    }
    if (status.waitReason === 'remote_server') {
        return (
            <RemoteServerNotice
                key={txnId}
                roomId={roomId}
                txnId={txnId}
            />
        );
    }
    return (
        <Text
            variant='caption'
            color='secondaryText'
            style={styles.text}
        >
            {intl.formatMessage(WAIT_MESSAGES[status.waitReason])}
        </Text>
    );
}
