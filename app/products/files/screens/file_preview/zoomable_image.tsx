import {Image} from 'expo-image';
import {useState, type WheelEvent} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import OverlayButton from '@components/overlay_button';
import {fitDimensions} from '@files/utils/dimensions';

import {useZoomGestures, type SwipeCommand} from './zoom_gestures';

import type {Dimensions} from '@typings/platform/files';

type Props = {
    uri: string;
    label: string;
    onSwipe: (command: SwipeCommand) => void;
    onError: () => void;
};

const BUTTON_ZOOM_FACTOR = 1.5;
const WHEEL_PIXELS_PER_DOUBLING = 300;

const styles = StyleSheet.create({
    container: {flex: 1},
    viewport: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    buttons: {position: 'absolute', end: 12, bottom: 12, flexDirection: 'row', gap: 8},
});

export default function ZoomableImage({uri, label, onSwipe, onError}: Props) {
    const intl = useIntl();
    const [viewport, setViewport] = useState<Dimensions>({width: 1, height: 1});
    const [imageSize, setImageSize] = useState<Dimensions>();
    const content = fitDimensions(imageSize ?? viewport, viewport);
    const {gesture, animatedStyle, changeScale} = useZoomGestures({viewport, content}, onSwipe);

    const zoomByWheel = ({currentTarget, clientX, clientY, deltaY}: WheelEvent) => {
        const {left, top} = currentTarget.getBoundingClientRect();
        changeScale(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), {x: clientX - left, y: clientY - top});
    };

    return (
        <View
            {...Platform.OS === 'web' && {onWheel: zoomByWheel}}
            onLayout={({nativeEvent: {layout: {width, height}}}) => setViewport({width, height})}
            style={styles.container}
        >
            <GestureDetector gesture={gesture}>
                <View
                    collapsable={false}
                    style={[StyleSheet.absoluteFill, styles.viewport]}
                >
                    <Animated.View style={[content, animatedStyle]}>
                        <Image
                            source={{uri}}
                            accessibilityLabel={label}
                            accessible={true}
                            contentFit='contain'
                            cachePolicy='none'
                            allowDownscaling={false}
                            draggable={false}
                            onLoad={({source}) => setImageSize(source)}
                            onError={onError}
                            style={StyleSheet.absoluteFill}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
            <View style={styles.buttons}>
                <OverlayButton
                    icon='magnify-minus-outline'
                    label={intl.formatMessage({id: 'file_preview.zoom_out', defaultMessage: 'Zoom out'})}
                    onPress={() => changeScale(1 / BUTTON_ZOOM_FACTOR)}
                />
                <OverlayButton
                    icon='magnify-plus-outline'
                    label={intl.formatMessage({id: 'file_preview.zoom_in', defaultMessage: 'Zoom in'})}
                    onPress={() => changeScale(BUTTON_ZOOM_FACTOR)}
                />
            </View>
        </View>
    );
}
