import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {deleteUnsentMessage} from '@actions/local/messages';
import IconButton from '@components/icon_button';
import ProgressBar from '@components/progress_bar';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useTransferProgress} from '@files/hooks/media_uri';
import {parseUploadUri} from '@files/utils/upload_uri';

import type {MediaSource} from '@files/types';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    source: MediaSource;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 4, minWidth: 160, marginEnd: -8},
    progress: {flex: 1, gap: 4},
});

/** The progress and the Cancel button inside an own bubble, until `source` is uploaded or has failed. */
export default function UploadStatus({roomId, message: {txnId, sendStatus}, source}: Props) {
    const intl = useIntl();
    const session = useSession();
    const fraction = useTransferProgress(source);
    if (txnId === undefined || sendStatus.state !== 'queued' || !parseUploadUri(source.url)) {
        return null;
    }

    const label = fraction === undefined ?
            intl.formatMessage({id: 'files.upload.waiting', defaultMessage: 'Waiting to upload'}) :
            intl.formatMessage({id: 'files.upload.progress', defaultMessage: 'Uploading {fraction, number, percent}'}, {fraction});
    return (
        <View style={styles.row}>
            <View style={styles.progress}>
                <Text
                    aria-hidden={true}
                    variant='caption'
                    color='ownBubbleText'
                >
                    {label}
                </Text>
                <ProgressBar
                    fraction={fraction ?? 0}
                    label={label}
                    color='ownBubbleText'
                />
            </View>
            <IconButton
                icon='close'
                label={intl.formatMessage({id: 'files.upload.cancel', defaultMessage: 'Cancel upload'})}
                onPress={() => deleteUnsentMessage(session, roomId, txnId)}
            />
        </View>
    );
}
