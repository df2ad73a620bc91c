import {MatrixError} from '@chancery/protocol/errors';

/** Each flag names a feature by the version that introduced it. */
function defineRoomVersion(version: number) {
    return {
        id: String(version),
        hasKnocking: version >= 7,
        hasRestrictedJoins: version >= 8,
        keepsJoinAuthoriserOnRedaction: version >= 9,
        hasKnockRestrictedJoins: version >= 10,
        requiresIntegerPowerLevels: version >= 10,
        hasImplicitCreator: version >= 11,
        hasRedactsInContent: version >= 11,
        hasRevisedRedactionRules: version >= 11,
        hasHashedRoomId: version >= 12,
        hasPrivilegedCreators: version >= 12,
        stateResolution: version >= 12 ? 'v2.1' : 'v2',
    } as const;
}

export type RoomVersion = ReturnType<typeof defineRoomVersion>;

export const ROOM_VERSIONS: ReadonlyMap<string, RoomVersion> = new Map(
    [6, 7, 8, 9, 10, 11, 12].map((version) => [String(version), defineRoomVersion(version)]),
);

export function getRoomVersion(versionId: string): RoomVersion {
    const version = ROOM_VERSIONS.get(versionId);
    if (!version) {
        const supportedIds = [...ROOM_VERSIONS.keys()].join(', ');
        throw new MatrixError(400, 'M_UNSUPPORTED_ROOM_VERSION', `Room version ${versionId} is not supported (supported: ${supportedIds})`);
    }
    return version;
}

export const DEFAULT_ROOM_VERSION = getRoomVersion('12');
