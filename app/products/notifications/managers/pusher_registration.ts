import {CLIENT_API_PATH} from '@client/http';
import {createOnlineTask} from '@managers/session_task';
import {languageStore} from '@store/language_store';

import type {Pusher} from '@chancery/protocol/push_api';
import type {PushGateway, PushRegistration} from '@notifications/push_gateway';
import type {SessionContext} from '@typings/session';

async function postPusher({client, device}: SessionContext, {url, appId, pushkey}: PushRegistration): Promise<void> {
    const pusher: Pusher = {
        kind: 'http',
        app_id: appId,
        pushkey,
        app_display_name: 'Chancery',
        device_display_name: device.getDisplayName(),
        lang: languageStore.getState().language,
        data: {url, format: 'event_id_only'},
    };
    await client.request('POST', `${CLIENT_API_PATH}/pushers/set`, pusher);
}

/** Registers once in each run of the app, because the device's pushkey can change between runs. */
export function startPusherRegistration(session: SessionContext, gateway: PushGateway): void {
    let isRegistered = false;
    createOnlineTask('Registering for push', session, async () => {
        const registration = isRegistered ? undefined : await gateway.register(session.account.deviceId);
        if (registration) {
            await postPusher(session, registration);
        }
        isRegistered = true;
    }).requestRun();
}
