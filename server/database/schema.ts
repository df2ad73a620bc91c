import {ACCOUNT_ENTITIES} from './entities/accounts.ts';
import {ADMINISTRATION_ENTITIES} from './entities/administration.ts';
import {DIRECTORY_SYNC_ENTITIES} from './entities/directory_sync.ts';
import {EPHEMERAL_ENTITIES} from './entities/ephemeral.ts';
import {FEDERATED_DEVICE_ENTITIES} from './entities/federated_devices.ts';
import {FEDERATION_ENTITIES} from './entities/federation.ts';
import {KEY_BACKUP_ENTITIES} from './entities/key_backups.ts';
import {KEY_ENTITIES} from './entities/keys.ts';
import {MEDIA_ENTITIES} from './entities/media.ts';
import {PUSHER_ENTITIES} from './entities/pushers.ts';
import {RateLimitEntity} from './entities/rate_limits.ts';
import {ROOM_ENTITIES} from './entities/rooms.ts';
import {SEARCH_ENTITIES} from './entities/search.ts';
import {SIGN_IN_ENTITIES} from './entities/sign_in.ts';
import {SLIDING_SYNC_ENTITIES} from './entities/sliding_sync.ts';
import {STREAM_ENTITIES} from './entities/stream.ts';
import {CreateAccounts1799400000000} from './migrations/1799400000000_create_accounts.ts';
import {CreateSignIn1799400010000} from './migrations/1799400010000_create_sign_in.ts';
import {CreateKeys1799400030000} from './migrations/1799400030000_create_keys.ts';
import {CreateKeyBackups1799400040000} from './migrations/1799400040000_create_key_backups.ts';
import {CreateStream1799400100000} from './migrations/1799400100000_create_stream.ts';
import {CreateRooms1799400110000} from './migrations/1799400110000_create_rooms.ts';
import {CreateEphemeral1799400120000} from './migrations/1799400120000_create_ephemeral.ts';
import {CreateSlidingSync1799400130000} from './migrations/1799400130000_create_sliding_sync.ts';
import {CreateFederation1799400200000} from './migrations/1799400200000_create_federation.ts';
import {CreateFederatedDevices1799400210000} from './migrations/1799400210000_create_federated_devices.ts';
import {CreateMedia1799400300000} from './migrations/1799400300000_create_media.ts';
import {CreatePushers1799400400000} from './migrations/1799400400000_create_pushers.ts';
import {CreateAdministration1799400500000} from './migrations/1799400500000_create_administration.ts';
import {CreateDirectorySync1799400600000} from './migrations/1799400600000_create_directory_sync.ts';
import {CreateRateLimits1799500400000} from './migrations/1799500400000_create_rate_limits.ts';
import {AddRestoreMarker1799500900000} from './migrations/1799500900000_add_restore_marker.ts';
import {CreateSearchIndex1799530000000} from './migrations/1799530000000_create_search_index.ts';
import {IndexMemberServers1799530010000} from './migrations/1799530010000_index_member_servers.ts';
import {AddPartnerErrorKind1799610000000} from './migrations/1799610000000_add_partner_error_kind.ts';

export const ENTITIES = [
    ...ACCOUNT_ENTITIES,
    ...SIGN_IN_ENTITIES,
    ...KEY_ENTITIES,
    ...KEY_BACKUP_ENTITIES,
    ...STREAM_ENTITIES,
    ...ROOM_ENTITIES,
    ...SEARCH_ENTITIES,
    ...EPHEMERAL_ENTITIES,
    ...SLIDING_SYNC_ENTITIES,
    ...FEDERATION_ENTITIES,
    ...FEDERATED_DEVICE_ENTITIES,
    ...MEDIA_ENTITIES,
    ...PUSHER_ENTITIES,
    ...DIRECTORY_SYNC_ENTITIES,
    ...ADMINISTRATION_ENTITIES,
    RateLimitEntity,
];

export const MIGRATIONS = [
    CreateAccounts1799400000000,
    CreateSignIn1799400010000,
    CreateKeys1799400030000,
    CreateKeyBackups1799400040000,
    CreateStream1799400100000,
    CreateRooms1799400110000,
    CreateEphemeral1799400120000,
    CreateSlidingSync1799400130000,
    CreateFederation1799400200000,
    CreateFederatedDevices1799400210000,
    CreateMedia1799400300000,
    CreatePushers1799400400000,
    CreateAdministration1799400500000,
    CreateDirectorySync1799400600000,
    CreateRateLimits1799500400000,
    AddRestoreMarker1799500900000,
    CreateSearchIndex1799530000000,
    IndexMemberServers1799530010000,
    AddPartnerErrorKind1799610000000,
];
