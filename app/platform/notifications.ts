import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {z} from 'zod';

import type {NotificationLabels, NotificationPresenter, NotificationResponse} from '@typings/platform/notifications';

const RING_CATEGORY_ID = 'ring';
const FOREGROUND_BEHAVIOR = {shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false};

const RING_CONTENT: Notifications.NotificationContentInput = {
    categoryIdentifier: RING_CATEGORY_ID,
    interruptionLevel: 'timeSensitive',
    priority: Notifications.AndroidNotificationPriority.MAX,

    // Android would look this name up as a sound file, and takes the sound from the channel.
    ...Platform.select({ios: {sound: 'defaultRingtone'}}),
};

const targetSchema = z.object({roomId: z.string(), eventId: z.string().optional(), callId: z.string().optional()});

/** Each kind is a channel, so that Android's settings can adjust it separately. */
async function createChannels(labels: NotificationLabels): Promise<void> {
    for (const kind of ['message', 'mention', 'invite'] as const) {
        await Notifications.setNotificationChannelAsync(kind, {name: labels[kind], importance: Notifications.AndroidImportance.HIGH});
    }
    await Notifications.setNotificationChannelAsync('ring', {
        name: labels.ring,
        importance: Notifications.AndroidImportance.MAX,
        audioAttributes: {usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE},
        enableVibrate: true,
        vibrationPattern: [0, 1_000, 1_000, 1_000, 1_000, 1_000, 1_000, 1_000],
        showBadge: false,
    });
}

function parseResponse({actionIdentifier, notification}: Notifications.NotificationResponse): NotificationResponse | undefined {
    const {data: target} = targetSchema.safeParse(notification.request.content.data);
    const action = actionIdentifier === 'answer' || actionIdentifier === 'decline' ? actionIdentifier : 'open';
    return target && {action, target};
}

export const notificationPresenter: NotificationPresenter = {
    async configure(labels) {
        Notifications.setNotificationHandler({handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR)});
        await Notifications.setNotificationCategoryAsync(RING_CATEGORY_ID, [
            {identifier: 'answer', buttonTitle: labels.answer, options: {opensAppToForeground: true}},
            {identifier: 'decline', buttonTitle: labels.decline, options: {opensAppToForeground: false, isDestructive: true}},
        ]);
        if (Platform.OS === 'android') {
            await createChannels(labels);
        }
    },
    async show({id, kind, title, body, target}) {
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: {title, body, data: target, threadIdentifier: target.roomId, sound: true, ...kind === 'ring' && RING_CONTENT},
            trigger: {channelId: kind},
        });
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async listIds() {
        return (await Notifications.getPresentedNotificationsAsync()).map(({request}) => request.identifier);
    },
    async setBadgeCount(count) {
        // Android derives the badge from the notifications. There, a count of 0 would dismiss them all, a ring included.
        if (Platform.OS === 'ios') {
            await Notifications.setBadgeCountAsync(count);
        }
    },
    subscribe(listener) {
        const reportResponse = (systemResponse: Notifications.NotificationResponse | null) => {
            const response = systemResponse && parseResponse(systemResponse);
            if (response) {
                Notifications.clearLastNotificationResponse();
                listener(response);
            }
        };
        const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
        reportResponse(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },
};
