import type {PushPayload} from '@chancery/protocol/push_api';
import type {Unsubscribe} from '@typings/platform/device';

/** The address under which the homeserver reaches this device. The fields are those of a Matrix pusher. */
export type PushRegistration = {
    url: string;
    appId: string;
    pushkey: string;
};

/** The device's side of an organisation's push service. An entry point passes it to `startApp`. */
export type PushGateway = {

    /** Called at each start of a session. Resolves to undefined if the gateway needs nothing from the homeserver. */
    register: (deviceId: string) => Promise<PushRegistration | undefined>;

    /** Must also report the push that launched the app. */
    onIncoming: (handler: (payload: PushPayload) => void) => Unsubscribe;
};
