import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import FormattedText from '@components/formatted_text';
import Touchable from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {useContainerScale} from '@context/font_scale';
import FileIcon from '@files/components/file_icon';
import FileLabel from '@files/components/file_label';
import UploadStatus from '@files/components/upload_status';
import {formatFileDetails} from '@files/messages';
import {useOpenFilePreview} from '@files/screens/file_preview/host';
import {getThumbnailFrame, isVisualAttachment} from '@files/utils/thumbnail';
import {useMessageMenuTrigger} from '@screens/room/message_actions/context';

import Thumbnail from './thumbnail';

import type {BodyProps} from '@screens/room/message/body/types';
import type {AttachmentContent} from '@typings/timeline';

const CARD_WIDTH = 260;

const styles = StyleSheet.create({
    body: {gap: 4, maxWidth: '100%', paddingVertical: 4},
    button: {flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.control, outlineOffset: 2},
});

export default function AttachmentBody({roomId, message, content: {attachment}, textColor, mutedColor}: BodyProps<AttachmentContent>) {
    const intl = useIntl();
    const openFilePreview = useOpenFilePreview();
    const {onLongPress} = useMessageMenuTrigger(message.key);
    const {kind, name, caption, source} = attachment;
    const cardWidth = CARD_WIDTH * useContainerScale();
    const isVisual = isVisualAttachment(attachment);
    const label = intl.formatMessage(
        {id: 'files.open', defaultMessage: 'Open {kind, select, image {photo} video {video} other {file}} {name}, {details}'},
        {kind, name, details: formatFileDetails(intl, attachment)},
    );

    return (
        <View style={[styles.body, {width: isVisual ? getThumbnailFrame(attachment).width : cardWidth}]}>
            <Touchable
                role='button'
                aria-label={label}
                onPress={() => openFilePreview(message.key)}
                onLongPress={onLongPress}
                style={styles.button}
            >
                {isVisual && (
                    <Thumbnail
                        key={message.key}
                        attachment={attachment}
                    />
                )}
                {!isVisual && (
                    <FileIcon
                        name={name}
                        mimeType={source.mimeType}
                    />
                )}
                {!isVisual && (
                    <FileLabel
                        file={attachment}
                        textColor={textColor}
                        mutedColor={mutedColor}
                    />
                )}
            </Touchable>
            {caption !== undefined && (
                <FormattedText
                    body={caption}
                    roomId={roomId}
                    isOwn={message.isOwn}
                    color={textColor}
                    onLongPress={onLongPress}
                    testID='room.message.body'
                />
            )}
            <UploadStatus
                roomId={roomId}
                message={message}
                source={source}
            />
        </View>
    );
}
