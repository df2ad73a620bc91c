import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import EmptyState from '@components/empty_state';
import ErrorState from '@components/error_state';
import {useDependencies} from '@context/dependencies';
import {getFileIconName} from '@files/components/file_icon';
import {useMediaUri} from '@files/hooks/media_uri';
import {formatFileDetails} from '@files/messages';

import DownloadProgress from './download_progress';
import PreviewFooter from './footer';
import ZoomableImage from './zoomable_image';

import type {SwipeCommand} from './zoom_gestures';
import type {Attachment} from '@files/types';

type Props = {
    attachment: Attachment;
    onSwipe: (command: SwipeCommand) => void;
};

const styles = StyleSheet.create({
    stage: {flex: 1, justifyContent: 'center'},
});

function Viewer({attachment, uri, onSwipe}: Props & {uri?: string}) {
    const {kind, name, source} = attachment;
    const intl = useIntl();
    const {VideoPlayer} = useDependencies();
    const [isUndecodable, setIsUndecodable] = useState(false);

    if (isUndecodable || kind === 'file' || kind === 'audio') {
        const description = isUndecodable ?
                intl.formatMessage({id: 'file_preview.undecodable', defaultMessage: "This device can't show this file. Save it to open it in another app."}) :
                formatFileDetails(intl, attachment);
        return (
            <EmptyState
                icon={getFileIconName(name, source.mimeType)}
                title={name}
                description={description}
            >
                {uri === undefined && <DownloadProgress source={source} />}
            </EmptyState>
        );
    }
    if (uri === undefined) {
        return <DownloadProgress source={source} />;
    }

    const viewerProps = {uri, label: name, onError: () => setIsUndecodable(true)};
    return kind === 'video' ? <VideoPlayer {...viewerProps} /> : (
        <ZoomableImage
            {...viewerProps}
            onSwipe={onSwipe}
        />
    );
}

export default function AttachmentPage({attachment, onSwipe}: Props) {
    const {uri, errorMessage, retry} = useMediaUri(attachment.source);
    return (
        <>
            <View style={styles.stage}>
                {errorMessage === undefined && (
                    <Viewer
                        attachment={attachment}
                        uri={uri}
                        onSwipe={onSwipe}
                    />
                )}
                {errorMessage !== undefined && (
                    <ErrorState
                        description={errorMessage}
                        onRetry={retry}
                    />
                )}
            </View>
            <PreviewFooter
                attachment={attachment}
                uri={uri}
            />
        </>
    );
}
