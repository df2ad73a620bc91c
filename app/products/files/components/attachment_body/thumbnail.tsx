import {Image} from 'expo-image';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Icon from '@components/icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {useMediaUri} from '@files/hooks/media_uri';
import {getThumbnailFrame, getThumbnailSource} from '@files/utils/thumbnail';

import type {Attachment} from '@files/types';

type Props = {
    attachment: Attachment;
};

const useStyles = createStylesHook((theme) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        width: '100%',
        borderRadius: RADIUS.control,
        backgroundColor: theme.header,
        overflow: 'hidden',
    },
    playBadge: {padding: 8, borderRadius: 24, backgroundColor: theme.scrim},
}));

/** Give it the key of its message: it keeps its picture while a finished upload changes the source. */
export default function Thumbnail({attachment}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const {uri, errorMessage} = useMediaUri(getThumbnailSource(attachment));
    const [loadedUri, setLoadedUri] = useState<string>();
    const {width, height} = getThumbnailFrame(attachment);
    const hasFailed = errorMessage !== undefined;
    const shownUri = hasFailed ? undefined : uri ?? loadedUri;
    const showsPlaceholder = attachment.kind === 'image' && (hasFailed || loadedUri === undefined);

    return (
        <View
            style={[styles.frame, {aspectRatio: width / height}]}
            testID='room.message.thumbnail'
        >
            {showsPlaceholder && (
                <Icon
                    name={hasFailed ? 'image-broken-variant' : 'image-outline'}
                    size={32}
                />
            )}
            {showsPlaceholder && hasFailed && (
                <Text
                    variant='caption'
                    color='secondaryText'
                >
                    {intl.formatMessage({id: 'files.thumbnail.failed', defaultMessage: 'Picture unavailable'})}
                </Text>
            )}
            {shownUri !== undefined && (
                <Image
                    source={{uri: shownUri}}
                    accessibilityLabel=''
                    cachePolicy='memory'
                    draggable={false}
                    onLoad={() => setLoadedUri(shownUri)}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {attachment.kind === 'video' && (
                <View style={styles.playBadge}>
                    <Icon
                        name='play'
                        size={32}
                        color='onAccent'
                    />
                </View>
            )}
        </View>
    );
}
