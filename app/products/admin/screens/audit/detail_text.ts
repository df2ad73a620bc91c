import {defineMessages, type IntlShape, type MessageDescriptor} from 'react-intl';

import {ROLE_MESSAGES} from '@i18n/room_messages';
import {getLevelRole} from '@utils/room_permissions';

import type {AuditAction} from '@chancery/protocol/audit_api';

const MESSAGES = defineMessages({
    address: {id: 'admin.audit.detail.address', defaultMessage: 'Address: {detail}'},
    device: {id: 'admin.audit.detail.device', defaultMessage: 'Device: {detail}'},
    group: {id: 'admin.audit.detail.group', defaultMessage: 'Group: {detail}'},
    report: {id: 'admin.audit.detail.report', defaultMessage: 'Report: {detail}'},
    subject: {id: 'admin.audit.detail.subject', defaultMessage: 'New subject: {detail}'},
});

const MESSAGES_BY_ACTION: Partial<Record<AuditAction, MessageDescriptor>> = {
    alias_deleted: MESSAGES.address,
    device_signed_out: MESSAGES.device,
    group_linked: MESSAGES.group,
    group_unlinked: MESSAGES.group,
    message_reported: MESSAGES.report,
    room_reported: MESSAGES.report,
    sign_in_subject_changed: MESSAGES.subject,
    user_created: MESSAGES.address,
    user_reported: MESSAGES.report,
};

/** Labels the argument of `action`. Server names need no label, since the action's own text says what they are. */
export function formatAuditDetail(intl: IntlShape, action: AuditAction, detail: string): string {
    if (action === 'power_level_changed') {
        return intl.formatMessage(
            {id: 'admin.audit.detail.level', defaultMessage: 'New role: {role} (level {detail})'},
            {role: intl.formatMessage(ROLE_MESSAGES[getLevelRole(Number(detail))]), detail},
        );
    }
    const message = MESSAGES_BY_ACTION[action];
    return message ? intl.formatMessage(message, {detail}) : detail;
}
