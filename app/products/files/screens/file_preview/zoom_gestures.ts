import {usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {applyPan, applyZoom, INITIAL_ZOOM} from './zoom';

import type {Point, ZoomLayout} from './zoom';

export type SwipeCommand = 'close' | 'next' | 'previous';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 100;
const ANIMATION = {duration: 180};

function getSwipeCommand({x, y}: Point): SwipeCommand | undefined {
    'worklet';
    if (Math.hypot(x, y) < SWIPE_DISTANCE) {
        return undefined;
    }
    if (Math.abs(y) > Math.abs(x)) {
        return 'close';
    }
    return x < 0 ? 'next' : 'previous';
}

/** Pinch and double tap zoom. A drag pans a zoomed picture, and is a swipe otherwise. */
export function useZoomGestures(layout: ZoomLayout, onSwipe: (command: SwipeCommand) => void) {
    const zoom = useSharedValue(INITIAL_ZOOM);

    const pinch = usePinchGesture({
        onUpdate: ({scaleChange, focalX, focalY}) => {
            'worklet';
            zoom.set(applyZoom(zoom.get(), scaleChange, {x: focalX, y: focalY}, layout));
        },
    });
    const pan = usePanGesture({
        averageTouches: true,
        onUpdate: ({changeX, changeY, numberOfPointers}) => {
            'worklet';
            const {scale, x, y} = zoom.get();
            const isSwipe = scale === 1 && numberOfPointers === 1;
            zoom.set(isSwipe ? {scale, x: x + changeX, y: y + changeY} : applyPan(zoom.get(), {x: changeX, y: changeY}, layout));
        },
        onDeactivate: () => {
            'worklet';
            if (zoom.get().scale === 1) {
                const command = getSwipeCommand(zoom.get());
                zoom.set(withTiming(INITIAL_ZOOM, ANIMATION));
                if (command) {
                    scheduleOnRN(onSwipe, command);
                }
            }
        },
    });
    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: 24,
        onActivate: (point) => {
            'worklet';
            zoom.set(withTiming(zoom.get().scale > 1 ? INITIAL_ZOOM : applyZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, layout), ANIMATION));
        },
    });

    const animatedStyle = useAnimatedStyle(() => {
        const {scale, x, y} = zoom.get();
        return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    });
    const changeScale = (factor: number, focus: Point = {x: layout.viewport.width / 2, y: layout.viewport.height / 2}) => {
        zoom.set(applyZoom(zoom.get(), factor, focus, layout));
    };

    return {gesture: useSimultaneousGestures(pinch, pan, doubleTap), animatedStyle, changeScale};
}
