import {useMemo, useState} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';

import {setComposerTarget} from '@actions/local/composer_target';
import {runAction} from '@actions/run_action';
import Dialog from '@components/dialog';
import SwitchRow from '@components/switch_row';
import TextField from '@components/text_field';
import {useSession} from '@context/session';
import {sendFile} from '@files/actions/send_file';
import {loadUploadLimit} from '@files/actions/upload_limit';
import {FileTooLargeError} from '@files/errors';
import {isCompressible, isMediaType} from '@files/utils/media_types';
import {useLiveQuery} from '@hooks/live_query';
import {useRemoteQuery} from '@hooks/remote_query';
import {observeComposerTarget} from '@queries/messages';

import SelectedFileRow from './selected_file_row';

import type {FileSelection} from './selection';
import type {PickedFile} from '@typings/platform/files';
import type {AppError} from '@utils/errors';

type Props = {
    roomId: string;
    selection: FileSelection;
    captionForm: UseFormReturn<{caption: string}>;
};

const styles = StyleSheet.create({
    option: {marginHorizontal: -16},
});

export default function SendDialog({roomId, selection, captionForm}: Props) {
    const {files, removeFile} = selection;
    const intl = useIntl();
    const session = useSession();
    const [controller] = useState(() => new AbortController());
    const [asFile, setAsFile] = useState(false);
    const [isQueueing, setIsQueueing] = useState(false);
    const [failure, setFailure] = useState<{file: PickedFile; error: AppError}>();
    const {data: limit = Infinity} = useRemoteQuery(['upload_limit'], () => runAction(() => loadUploadLimit(session)));
    const {data: target} = useLiveQuery(useMemo(() => observeComposerTarget(session, roomId), [session, roomId]));
    const quotedMessage = target?.mode === 'reply' ? target.message : undefined;

    // The size of a picture is known only once it has been compressed.
    const getSizeError = (file: PickedFile) => {
        return file.size > limit && (asFile || !isCompressible(file)) ? new FileTooLargeError(file.size, limit) : undefined;
    };
    const canSend = !files.some(getSizeError);

    /** The first file carries the caption and the reply. Stops at a file that fails. */
    const queueFiles = async () => {
        const options = {asFile, signal: controller.signal};
        const caption = captionForm.getValues('caption');
        for (const [index, file] of files.entries()) {
            const {error} = await sendFile(session, roomId, file, index === 0 ? {...options, caption, quotedMessage} : options);
            if (error) {
                setFailure({file, error});
                return;
            }
            captionForm.setValue('caption', '');
            removeFile(file);
            if (quotedMessage) {
                setComposerTarget(session, roomId, undefined);
            }
        }
    };

    const sendFiles = () => {
        if (canSend && !isQueueing) {
            setFailure(undefined);
            setIsQueueing(true);
            void queueFiles().finally(() => setIsQueueing(false));
        }
    };

    const cancelSending = () => {
        controller.abort();
        files.forEach(removeFile);
    };

    return (
        <Dialog
            title={intl.formatMessage({id: 'files.send.title', defaultMessage: '{count, plural, one {Send attachment} other {Send # attachments}}'}, {count: files.length})}
            action={{
                label: intl.formatMessage({id: 'files.send.confirm', defaultMessage: 'Send'}),
                disabled: !canSend,
                isLoading: isQueueing,
                onPress: sendFiles,
            }}
            onClose={cancelSending}
        >
            {files.map((file) => (
                <SelectedFileRow
                    key={file.uri}
                    file={file}
                    error={getSizeError(file) ?? (failure?.file === file ? failure.error : undefined)}
                    disabled={isQueueing}
                    onRemove={() => removeFile(file)}
                />
            ))}
            <Controller
                control={captionForm.control}
                name='caption'
                render={({field}) => (
                    <TextField
                        label={intl.formatMessage({id: 'files.send.caption', defaultMessage: 'Caption (optional)'})}
                        value={field.value}
                        autoFocus={Platform.OS === 'web'}
                        readOnly={isQueueing}
                        enterKeyHint='send'
                        onChangeText={field.onChange}
                        onSubmitEditing={sendFiles}
                    />
                )}
            />
            {files.some((file) => isMediaType(file.mimeType, 'image')) && (
                <View style={styles.option}>
                    <SwitchRow
                        label={intl.formatMessage({id: 'files.send.as_file', defaultMessage: 'Send as a file'})}
                        description={intl.formatMessage({id: 'files.send.as_file.description', defaultMessage: 'Keeps the full quality, and details such as where a photo was taken'})}
                        value={asFile}
                        disabled={isQueueing}
                        onValueChange={setAsFile}
                    />
                </View>
            )}
        </Dialog>
    );
}
