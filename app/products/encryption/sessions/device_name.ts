import {sanitizeLabel} from '@utils/untrusted_text';

import type {IntlShape} from 'react-intl';

/** Short enough that a hostile name cannot pass for instructions in a prompt. */
const MAX_DEVICE_NAME_LENGTH = 64;

export function formatDeviceName(intl: IntlShape, name: string | undefined): string {
    return sanitizeLabel(name, MAX_DEVICE_NAME_LENGTH) ?? intl.formatMessage({id: 'sessions.unnamed', defaultMessage: 'Unnamed device'});
}
