/** Returns the address of the server that serves this page. An address without a scheme implies HTTPS. */
export function getDefaultServerAddress(): string {
    return location.protocol === 'https:' ? location.host : location.origin;
}
