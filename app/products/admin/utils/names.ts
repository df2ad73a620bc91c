import {MAX_DISPLAY_NAME_LENGTH, MAX_ROOM_NAME_LENGTH} from '@chancery/protocol/limits';
import {sanitizeLabel} from '@utils/untrusted_text';

import type {AdminPerson, AdminRoom} from '@chancery/protocol/admin_api';
import type {IntlShape} from 'react-intl';

export function getPersonName({displayName, userId}: AdminPerson): string {
    return sanitizeLabel(displayName, MAX_DISPLAY_NAME_LENGTH) ?? userId;
}

export function formatRoomTitle(intl: IntlShape, {name, memberNames}: Pick<AdminRoom, 'memberNames' | 'name'>): string {
    return sanitizeLabel(name ?? memberNames.join(', '), MAX_ROOM_NAME_LENGTH) ??
        intl.formatMessage({id: 'admin.room.unnamed', defaultMessage: 'Unnamed room'});
}
