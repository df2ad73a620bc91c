import {defineMessages} from 'react-intl';

import type {ErrorCode} from '@utils/errors';

export const ERROR_MESSAGES = defineMessages<ErrorCode>({
    unreachable: {id: 'error.unreachable', defaultMessage: "Can't reach server"},
    invalid_server_address: {id: 'error.invalid_server_address', defaultMessage: 'Enter a server name such as example.org, or your full user ID.'},
    not_a_homeserver: {id: 'error.not_a_homeserver', defaultMessage: 'There is no messaging server at this address. Check the spelling.'},
    invalid_credentials: {id: 'error.invalid_credentials', defaultMessage: 'The username or password is incorrect.'},
    different_account: {id: 'error.different_account', defaultMessage: "This device holds another person's messages. Sign out first to use a different account."},
    account_deactivated: {id: 'error.account_deactivated', defaultMessage: 'This account has been deactivated. Contact your administrator.'},
    account_locked: {id: 'error.account_locked', defaultMessage: 'This account is locked. Contact your administrator.'},
    signed_out: {id: 'error.signed_out', defaultMessage: 'You are signed out. Sign in again to continue.'},
    forbidden: {id: 'error.forbidden', defaultMessage: "You don't have permission to do this."},
    federation_denied: {id: 'error.federation_denied', defaultMessage: 'This organisation does not allow contact with that server'},
    remote_unreachable: {id: 'error.remote_unreachable', defaultMessage: "Can't reach the other organisation's server. Check the address, or try again later."},
    unsupported_room_version: {id: 'error.unsupported_room_version', defaultMessage: "This room's version isn't supported by both organisations' servers. Ask an administrator to upgrade the room or the server."},
    not_found: {id: 'error.not_found', defaultMessage: "That person or room couldn't be found."},
    invalid_input: {id: 'error.invalid_input', defaultMessage: "This wasn't accepted. Check what you entered."},
    too_large: {id: 'error.too_large', defaultMessage: 'This is too large to send.'},
    rate_limited: {id: 'error.rate_limited', defaultMessage: 'Too many attempts. Wait a moment and try again.'},
    server_error: {id: 'error.server_error', defaultMessage: 'The server had a problem. Try again.'},
    encryption_unavailable: {id: 'error.encryption_unavailable', defaultMessage: 'Encryption needs WebAssembly, which is turned off. If you use Lockdown Mode, exclude Chancery from it. Otherwise ask your administrator.'},
    encryption_failed: {id: 'error.encryption_failed', defaultMessage: 'Encryption failed on this device. If this continues, restart Chancery.'},
    identity_changed: {id: 'error.identity_changed', defaultMessage: 'The identity of someone in this room has changed.'},
    unknown: {id: 'error.unknown', defaultMessage: "That didn't work. Try again."},
});
