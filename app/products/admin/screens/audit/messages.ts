import {defineMessages} from 'react-intl';

import type {AuditAction, AuditSource} from '@chancery/protocol/audit_api';

/** The server searches the names of actions and sources, so each text contains the words of its key. */
export const ACTION_MESSAGES = defineMessages<AuditAction>({
    admin_granted: {id: 'admin.audit.admin_granted', defaultMessage: 'Admin granted'},
    admin_revoked: {id: 'admin.audit.admin_revoked', defaultMessage: 'Admin revoked'},
    alias_deleted: {id: 'admin.audit.alias_deleted', defaultMessage: 'Alias deleted'},
    backup_restored: {id: 'admin.audit.backup_restored', defaultMessage: 'Backup restored'},
    device_signed_out: {id: 'admin.audit.device_signed_out', defaultMessage: 'Device signed out'},
    group_linked: {id: 'admin.audit.group_linked', defaultMessage: 'Group linked'},
    group_unlinked: {id: 'admin.audit.group_unlinked', defaultMessage: 'Group unlinked'},
    guest_access_disabled: {id: 'admin.audit.guest_access_disabled', defaultMessage: 'Guest access disabled'},
    guest_access_enabled: {id: 'admin.audit.guest_access_enabled', defaultMessage: 'Guest access enabled'},
    login_reset: {id: 'admin.audit.login_reset', defaultMessage: 'Login reset'},
    member_invited: {id: 'admin.audit.member_invited', defaultMessage: 'Member invited'},
    member_removed: {id: 'admin.audit.member_removed', defaultMessage: 'Member removed'},
    message_reported: {id: 'admin.audit.message_reported', defaultMessage: 'Message reported'},
    power_level_changed: {id: 'admin.audit.power_level_changed', defaultMessage: 'Power level changed'},
    room_published: {id: 'admin.audit.room_published', defaultMessage: 'Room published'},
    room_reported: {id: 'admin.audit.room_reported', defaultMessage: 'Room reported'},
    room_shut_down: {id: 'admin.audit.room_shut_down', defaultMessage: 'Room shut down'},
    room_unpublished: {id: 'admin.audit.room_unpublished', defaultMessage: 'Room unpublished'},
    servers_allowed: {id: 'admin.audit.servers_allowed', defaultMessage: 'Servers allowed'},
    servers_disallowed: {id: 'admin.audit.servers_disallowed', defaultMessage: 'Servers disallowed'},
    sign_in_subject_changed: {id: 'admin.audit.sign_in_subject_changed', defaultMessage: 'Sign-in subject changed'},
    user_created: {id: 'admin.audit.user_created', defaultMessage: 'User created'},
    user_deactivated: {id: 'admin.audit.user_deactivated', defaultMessage: 'User deactivated'},
    user_locked: {id: 'admin.audit.user_locked', defaultMessage: 'User locked'},
    user_reactivated: {id: 'admin.audit.user_reactivated', defaultMessage: 'User reactivated'},
    user_reported: {id: 'admin.audit.user_reported', defaultMessage: 'User reported'},
    user_unlocked: {id: 'admin.audit.user_unlocked', defaultMessage: 'User unlocked'},
});

export const SOURCE_MESSAGES = defineMessages<AuditSource>({
    command_line: {id: 'admin.audit.source.command_line', defaultMessage: '{time} · Command line'},
    console: {id: 'admin.audit.source.console', defaultMessage: '{time} · by {actorId}'},
    invitation: {id: 'admin.audit.source.invitation', defaultMessage: '{time} · Invitation by {actorId}'},
    ldap: {id: 'admin.audit.source.ldap', defaultMessage: '{time} · LDAP'},
    provider: {id: 'admin.audit.source.provider', defaultMessage: '{time} · Sign-in provider'},
    report: {id: 'admin.audit.source.report', defaultMessage: '{time} · Report by {actorId}'},
    scim: {id: 'admin.audit.source.scim', defaultMessage: '{time} · SCIM'},
});
