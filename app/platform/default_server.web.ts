import {isLoopbackHostname} from '@utils/server_address';

/** Returns the address of the server that serves this page. An address without a scheme implies HTTPS, except on loopback. */
export function getDefaultServerAddress(): string {
    return location.protocol === 'https:' && !isLoopbackHostname(location.hostname) ? location.host : location.origin;
}
