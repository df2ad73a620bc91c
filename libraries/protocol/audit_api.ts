export type AuditAction =
    | 'admin_granted'
    | 'admin_revoked'
    | 'device_signed_out'
    | 'guest_access_disabled'
    | 'guest_access_enabled'
    | 'login_reset'
    | 'member_invited'
    | 'member_removed'
    | 'power_level_changed'
    | 'room_shut_down'
    | 'servers_allowed'
    | 'servers_disallowed'
    | 'user_created'
    | 'user_deactivated'
    | 'user_locked'
    | 'user_reactivated'
    | 'user_unlocked';

/** `provider` is an identity provider whose groups were applied at a sign-in. */
export type AuditSource = 'command_line' | 'console' | 'ldap' | 'provider' | 'scim';

export type AuditEntry = {
    id: number;
    ts: number;
    source: AuditSource;

    /** The signed-in user who acted. Null for the command line and for directories. */
    actorId: string | null;
    action: AuditAction;
    userId: string | null;
    roomId: string | null;

    /** The name that the room had at the time. */
    roomName: string | null;

    /** The action's argument, such as a device ID, a power level or server names. */
    detail: string | null;
};
