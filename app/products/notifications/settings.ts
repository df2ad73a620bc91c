import {z} from 'zod';

import type {KeyValueStore} from '@typings/platform/key_value_store';

export const NOTIFICATION_SETTINGS_KEY = 'notification_settings';

const settingsSchema = z.object({
    message: z.boolean().default(true),
    mention: z.boolean().default(true),
    invite: z.boolean().default(true),
    ring: z.boolean().default(true),
    showsMessageText: z.boolean().default(true),
    hasRequestedPermission: z.boolean().default(false),
});

/** These belong to the device. Each `NotificationKind` has a toggle of the same name. */
export type NotificationSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS = settingsSchema.parse({});

export async function readNotificationSettings(storage: KeyValueStore): Promise<NotificationSettings> {
    return settingsSchema.parse(JSON.parse(await storage.getItem(NOTIFICATION_SETTINGS_KEY) ?? '{}'));
}

export function writeNotificationSettings(storage: KeyValueStore, settings: NotificationSettings): Promise<void> {
    return storage.setItem(NOTIFICATION_SETTINGS_KEY, JSON.stringify(settings));
}
