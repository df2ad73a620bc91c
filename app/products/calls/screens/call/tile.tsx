import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Avatar from '@components/avatar';
import Icon from '@components/icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {CAMERA_COLORS} from '@constants/theme';
import {MAX_BAR_FONT_SCALE} from '@constants/typography';
import {useDependencies} from '@context/dependencies';
import {createStylesHook} from '@context/theme';
import {useIsWideLayout} from '@hooks/wide_layout';

import type {Frame} from './tile_layout';
import type {VideoFeed} from '@calls/types';
import type {Person} from '@typings/timeline';

export type TileContent = {
    person: Person;
    label: string;
    video?: VideoFeed;
    isMuted: boolean;
    isSpeaking?: boolean;
    status?: string;
};

type Props = TileContent & {
    frame: Frame | undefined;
    isOverlay: boolean;
};

const MAX_AVATAR_SIZE = 96;

const useStyles = createStylesHook((theme) => ({
    tile: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: theme.raisedSurface,
    },
    outline: {position: 'absolute', inset: 0, borderRadius: RADIUS.card},
    overlayOutline: {borderWidth: 1, borderColor: theme.header},
    speakingOutline: {borderWidth: 3, borderColor: theme.successText},
    status: {paddingHorizontal: 8, textAlign: 'center'},
    footer: {position: 'absolute', left: 8, right: 8, bottom: 8, flexDirection: 'row'},
    label: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
        backgroundColor: CAMERA_COLORS.mask,
    },
    name: {flexShrink: 1},
}));

export default function Tile({person, label, video, isMuted, isSpeaking = false, status, frame, isOverlay}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const {StreamView} = useDependencies();

    // Filling a wide tile would crop most of an upright phone's picture.
    const showsWholePicture = (useIsWideLayout() && !isOverlay) || video?.source === 'screen';
    const avatarSize = Math.round(Math.min(MAX_AVATAR_SIZE, (frame?.width ?? Infinity) * 0.6, (frame?.height ?? Infinity) * 0.36));

    return (
        <View
            style={[styles.tile, frame]}
            testID='calls.tile'
        >
            {video ? (
                <StreamView
                    stream={video.stream}
                    fit={showsWholePicture ? 'contain' : 'cover'}
                    isMirrored={video.isMirrored}
                    isOverlay={isOverlay}
                />
            ) : (
                <Avatar
                    name={person.displayName}
                    avatarUrl={person.avatarUrl}
                    size={avatarSize}
                />
            )}
            {status !== undefined && (
                <Text
                    role='status'
                    variant='secondary'
                    color='secondaryText'
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.status}
                >
                    {status}
                </Text>
            )}
            <View style={[styles.outline, isOverlay && styles.overlayOutline, isSpeaking && styles.speakingOutline]} />
            <View style={styles.footer}>
                <View style={styles.label}>
                    {isMuted && (
                        <Icon
                            name='microphone-off'
                            size={16}
                            color='onAccent'
                            label={intl.formatMessage({id: 'calls.tile.muted', defaultMessage: 'Muted'})}
                        />
                    )}
                    {isSpeaking && (
                        <Icon
                            name='volume-high'
                            size={16}
                            color='onAccent'
                            label={intl.formatMessage({id: 'calls.tile.speaking', defaultMessage: 'Speaking'})}
                        />
                    )}
                    <Text
                        variant='captionStrong'
                        color='onAccent'
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.name}
                    >
                        {label}
                    </Text>
                </View>
            </View>
        </View>
    );
}
