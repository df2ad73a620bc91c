import {ADMIN_AUDIT_ROUTES} from './app/admin_audit.ts';
import {ADMIN_GROUP_ROUTES} from './app/admin_groups.ts';
import {ADMIN_ROOM_ROUTES} from './app/admin_rooms.ts';
import {ADMIN_USER_ROUTES} from './app/admin_users.ts';
import {GUEST_ROUTES} from './app/guests.ts';
import {HEALTH_ROUTES} from './app/health.ts';
import {APP_MEDIA_ROUTES} from './app/media.ts';
import {POLICY_ROUTES} from './app/policy.ts';
import {QR_LOGIN_ROUTES} from './app/qr_logins.ts';
import {APP_ROOM_ROUTES} from './app/rooms.ts';
import {FEDERATION_ROUTES} from './federation/routes.ts';
import {ACCOUNT_DATA_ROUTES} from './matrix/account_data.ts';
import {CREDENTIAL_ROUTES} from './matrix/credentials.ts';
import {DEVICE_ROUTES} from './matrix/devices.ts';
import {DISABLED_FEATURE_ROUTES} from './matrix/disabled_features.ts';
import {DISCOVERY_ROUTES} from './matrix/discovery.ts';
import {EPHEMERAL_ROUTES} from './matrix/ephemeral.ts';
import {KEY_BACKUP_ROUTES} from './matrix/key_backup.ts';
import {KEY_ROUTES} from './matrix/keys.ts';
import {LOGIN_ROUTES} from './matrix/login.ts';
import {MEDIA_ROUTES} from './matrix/media.ts';
import {PROFILE_ROUTES} from './matrix/profiles.ts';
import {PUSH_RULE_ROUTES} from './matrix/push_rules.ts';
import {PUSHER_ROUTES} from './matrix/pushers.ts';
import {REPORT_ROUTES} from './matrix/reports.ts';
import {ROOM_DIRECTORY_ROUTES} from './matrix/room_directory.ts';
import {ROOM_EVENT_ROUTES} from './matrix/room_events.ts';
import {ROOM_MEMBERSHIP_ROUTES} from './matrix/room_membership.ts';
import {ROOM_PREVIEW_ROUTES} from './matrix/room_previews.ts';
import {ROOM_RELATION_ROUTES} from './matrix/room_relations.ts';
import {ROOM_SEARCH_ROUTES} from './matrix/room_search.ts';
import {ROOM_TAG_ROUTES} from './matrix/room_tags.ts';
import {SYNC_ROUTES} from './matrix/sync.ts';
import {TOKEN_ROUTES} from './matrix/tokens.ts';
import {VOIP_ROUTES} from './matrix/voip.ts';

import type {Route} from './route.ts';

/** Every HTTP endpoint of the client listener. */
export const ROUTES: Route[] = [
    ...HEALTH_ROUTES,
    ...SYNC_ROUTES,
    ...ROOM_EVENT_ROUTES,
    ...ROOM_RELATION_ROUTES,
    ...APP_ROOM_ROUTES,
    ...EPHEMERAL_ROUTES,
    ...ROOM_MEMBERSHIP_ROUTES,
    ...ROOM_DIRECTORY_ROUTES,
    ...ROOM_PREVIEW_ROUTES,
    ...ROOM_SEARCH_ROUTES,
    ...ACCOUNT_DATA_ROUTES,
    ...ROOM_TAG_ROUTES,
    ...DEVICE_ROUTES,
    ...DISCOVERY_ROUTES,
    ...KEY_ROUTES,
    ...KEY_BACKUP_ROUTES,
    ...LOGIN_ROUTES,
    ...QR_LOGIN_ROUTES,
    ...CREDENTIAL_ROUTES,
    ...MEDIA_ROUTES,
    ...APP_MEDIA_ROUTES,
    ...PROFILE_ROUTES,
    ...PUSH_RULE_ROUTES,
    ...PUSHER_ROUTES,
    ...VOIP_ROUTES,
    ...TOKEN_ROUTES,
    ...REPORT_ROUTES,
    ...DISABLED_FEATURE_ROUTES,
    ...ADMIN_USER_ROUTES,
    ...ADMIN_ROOM_ROUTES,
    ...ADMIN_AUDIT_ROUTES,
    ...ADMIN_GROUP_ROUTES,
    ...GUEST_ROUTES,
    ...POLICY_ROUTES,
    ...FEDERATION_ROUTES,
];
