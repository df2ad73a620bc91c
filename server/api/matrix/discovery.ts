import {CLIENT_V3, defineRoute} from '#api/route';
import {DEFAULT_ROOM_VERSION, ROOM_VERSIONS} from '#rooms/protocol/room_versions';
import {GUEST_INVITES_CAPABILITY, isGuestUser} from '@chancery/protocol/guest_api';

import type {Settings} from '#settings/schema';

/** Clients switch features on by exact version. Without v1.11 they request media from the frozen, unauthenticated routes. */
const MATRIX_VERSIONS = ['v1.1', 'v1.2', 'v1.3', 'v1.4', 'v1.5', 'v1.6', 'v1.7', 'v1.8', 'v1.9', 'v1.10', 'v1.11'];

/** Private read receipts, forward paging of relations, authenticated media, and simplified sliding sync. */
const UNSTABLE_FEATURES = {
    'org.matrix.msc2285.stable': true,
    'org.matrix.msc3715.stable': true,
    'org.matrix.msc3916.stable': true,
    'org.matrix.simplified_msc3575': true,
};

export function buildClientDiscovery(settings: Settings): object {
    return {'m.homeserver': {base_url: settings.publicUrl}};
}

export const DISCOVERY_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/.well-known/matrix/client',
        auth: 'none',
        rateLimit: 'anonymous',
        handler: ({services}) => buildClientDiscovery(services.settings),
    }),
    defineRoute({
        method: 'GET',
        path: '/_matrix/client/versions',
        auth: 'none',
        rateLimit: 'anonymous',
        handler: () => ({versions: MATRIX_VERSIONS, unstable_features: UNSTABLE_FEATURES}),
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/capabilities`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}) => ({
            capabilities: {
                'm.3pid_changes': {enabled: false},
                'm.change_password': {enabled: await services.passwordAuthenticator.hasLocalPassword(session.userId)},
                'm.get_login_token': {enabled: false},
                'm.profile_fields': {enabled: true, allowed: ['displayname', 'avatar_url']},
                'm.room_versions': {
                    default: DEFAULT_ROOM_VERSION.id,
                    available: Object.fromEntries(ROOM_VERSIONS.keys().map((id) => [id, 'stable'])),
                },
                'm.set_avatar_url': {enabled: true},
                'm.set_displayname': {enabled: true},
                [GUEST_INVITES_CAPABILITY]: {enabled: !isGuestUser(session.userId) && await services.guestInvitations.isEnabled()},
            },
        }),
    }),
];
