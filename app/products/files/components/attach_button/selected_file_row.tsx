import {Image} from 'expo-image';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import IconButton from '@components/icon_button';
import {RADIUS} from '@constants/layout';
import FileIcon from '@files/components/file_icon';
import FileLabel from '@files/components/file_label';
import {FileTooLargeError} from '@files/errors';
import {formatFileSize} from '@files/messages';
import {isMediaType} from '@files/utils/media_types';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {PickedFile} from '@typings/platform/files';
import type {AppError} from '@utils/errors';

type Props = {
    file: PickedFile;
    error?: AppError;
    disabled: boolean;
    onRemove: () => void;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    picture: {borderRadius: RADIUS.bubble},
});

function formatError(intl: IntlShape, error: AppError): string {
    if (error instanceof FileTooLargeError) {
        return intl.formatMessage(
            {id: 'files.send.too_large', defaultMessage: 'This file is too large to send. It is {size}, and the limit is {limit}.'},
            {size: formatFileSize(intl, error.size), limit: formatFileSize(intl, error.limit)},
        );
    }
    if (error.code === 'image_unreadable') {
        return intl.formatMessage({id: 'files.send.not_compressible', defaultMessage: "This device can't compress this picture. You can send it as a file."});
    }
    return intl.formatMessage(ERROR_MESSAGES[error.code]);
}

export default function SelectedFileRow({file, error, disabled, onRemove}: Props) {
    const intl = useIntl();
    return (
        <>
            <View style={styles.row}>
                <View>
                    <FileIcon
                        name={file.name}
                        mimeType={file.mimeType}
                    />
                    {isMediaType(file.mimeType, 'image') && (
                        <Image
                            source={{uri: file.uri}}
                            accessibilityLabel=''
                            cachePolicy='none'
                            style={[StyleSheet.absoluteFill, styles.picture]}
                        />
                    )}
                </View>
                <FileLabel
                    file={file}
                    textColor='headerText'
                    mutedColor='secondaryText'
                />
                <IconButton
                    icon='close'
                    variant='muted'
                    label={intl.formatMessage({id: 'files.send.remove', defaultMessage: 'Remove {name}'}, {name: file.name})}
                    disabled={disabled}
                    onPress={onRemove}
                />
            </View>
            {error && (
                <Banner
                    tone='error'
                    message={formatError(intl, error)}
                />
            )}
        </>
    );
}
