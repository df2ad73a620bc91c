import {useState, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Dialog from '@components/dialog';
import Icon from '@components/icon';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {SenderTrust} from '@chancery/crypto-engine/types';
import type {MessageItem} from '@typings/timeline';

type ShieldKind = Exclude<SenderTrust, 'cross_signed'>;

type Props = {
    message: Pick<MessageItem, 'key' | 'isOwn' | 'sender' | 'senderTrust' | 'keySupplier'>;
    children: ReactNode;
};

const LABELS = defineMessages<ShieldKind>({
    unsigned_device: {id: 'shield.unsigned_device', defaultMessage: 'Sent from an unverified device'},
    unknown_device: {id: 'shield.unknown_device', defaultMessage: 'Sent from an unknown device'},
    identity_changed: {id: 'shield.identity_changed', defaultMessage: "The sender's identity has changed"},
    mismatched_sender: {id: 'shield.mismatched_sender', defaultMessage: 'The sender is not genuine'},
    unauthenticated_key: {id: 'shield.unauthenticated_key', defaultMessage: 'Restored from your backup'},
});

const EXPLANATIONS = defineMessages<ShieldKind>({
    unsigned_device: {id: 'shield.unsigned_device.explanation', defaultMessage: 'This message came from a device that {name} has not verified. Usually that is a new phone or browser, but someone else could be using their account. Check with them before you act on it.'},
    unknown_device: {id: 'shield.unknown_device.explanation', defaultMessage: "This message came from a device that is not in {name}'s list of devices. It may have been signed out since."},
    identity_changed: {id: 'shield.identity_changed.explanation', defaultMessage: "{name}'s identity has changed since you verified them. Verify them again to be sure who is writing."},
    mismatched_sender: {id: 'shield.mismatched_sender.explanation', defaultMessage: "This message claims to be from {name}, but it was encrypted by someone else's device. Do not trust it."},
    unauthenticated_key: {id: 'shield.unauthenticated_key.explanation', defaultMessage: 'This device got the key to this message from your backup and not from {name}, so it cannot prove who sent it. That is normal for messages from before you signed in here.'},
});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%'},
    ownRow: {flexDirection: 'row-reverse'},
    bubble: {flexShrink: 1},
    shield: {alignItems: 'center', justifyContent: 'center', marginVertical: -2, borderRadius: RADIUS.control},
});

function ShieldButton({kind, senderName}: {kind: ShieldKind; senderName: string}) {
    const intl = useIntl();
    const [isExplanationOpen, setIsExplanationOpen] = useState(false);

    // Every message that is restored from backup has an unauthenticated key, so that shield is not a warning.
    const isWarning = kind !== 'unauthenticated_key';
    const label = intl.formatMessage(LABELS[kind]);
    return (
        <>
            <Touchable
                role='button'
                aria-label={label}
                onPress={() => setIsExplanationOpen(true)}
                style={styles.shield}
            >
                <Icon
                    name={isWarning ? 'shield-alert' : 'shield-outline'}
                    size={isWarning ? 20 : 16}
                    color={isWarning ? 'errorText' : 'secondaryText'}
                />
            </Touchable>
            {isExplanationOpen && (
                <Dialog
                    title={label}
                    message={intl.formatMessage(EXPLANATIONS[kind], {name: senderName})}
                    closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
                    onClose={() => setIsExplanationOpen(false)}
                />
            )}
        </>
    );
}

/** Puts a shield beside the bubble of a message whose sending device is not trusted. The bubble stays mounted when trust changes. */
export default function SenderShield({message: {key, isOwn, sender, senderTrust, keySupplier}, children}: Props) {
    return (
        <View style={[styles.row, isOwn && styles.ownRow]}>
            <View style={styles.bubble}>{children}</View>
            {senderTrust && senderTrust !== 'cross_signed' && !keySupplier && (
                <ShieldButton
                    key={key}
                    kind={senderTrust}
                    senderName={sender.displayName}
                />
            )}
        </View>
    );
}
