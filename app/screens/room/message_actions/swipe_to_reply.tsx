import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {trigger} from 'react-native-haptic-feedback';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import Icon from '@components/icon';
import {canTargetMessage} from '@utils/message_permissions';

import {useMessageActions} from './context';

import type {MessageItem} from '@typings/timeline';
import type {ReactNode} from 'react';

type Props = {
    message: MessageItem;
    children: ReactNode;
};

const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DISTANCE = 10;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;

const styles = StyleSheet.create({
    icon: {position: 'absolute', top: 0, bottom: 0, right: 16, justifyContent: 'center'},
});

/** The swipe goes to the left, because a swipe to the right navigates back on iOS. */
export default function SwipeToReply({message, children}: Props) {
    const {hasComposer, startReply} = useMessageActions();
    const distance = useSharedValue(0);
    const rowStyle = useAnimatedStyle(() => ({transform: [{translateX: -distance.get()}]}));
    const iconStyle = useAnimatedStyle(() => ({opacity: Math.min(distance.get() / REPLY_DISTANCE, 1)}));

    const replyToMessage = () => {
        trigger('impactLight');
        startReply(message.key);
    };

    const gesture = usePanGesture({
        enabled: hasComposer && canTargetMessage(message),
        activeOffsetX: -ACTIVATION_DISTANCE,
        failOffsetX: ACTIVATION_DISTANCE,
        failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
        testID: 'room.message.swipe',
        onUpdate: ({translationX}) => {
            'worklet';
            distance.set(clamp(-translationX, 0, MAX_DISTANCE));
        },
        onDeactivate: ({translationX, canceled}) => {
            'worklet';
            distance.set(withTiming(0));
            if (!canceled && -translationX >= REPLY_DISTANCE) {
                scheduleOnRN(replyToMessage);
            }
        },
    });

    return (
        <GestureDetector
            gesture={gesture}
            touchAction='pan-y'
        >
            <View>
                <Animated.View style={[styles.icon, iconStyle]}>
                    <Icon name='reply-outline' />
                </Animated.View>
                <Animated.View style={rowStyle}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
