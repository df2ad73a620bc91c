import {encodeMembers, joinMembers, setMember} from '#rooms/protocol/canonical_json';
import {signText, type SigningKey} from '#rooms/protocol/json_signing';

type SignableRequest = {
    method: string;
    uri: string;
    origin: string;
    destination: string;

    /** The JSON text of the body. */
    body?: string;
};

export type RequestCredentials = {
    origin: string;
    destination?: string;
    keyId: string;
    signature: string;
};

const SCHEME_PATTERN = /^X-Matrix +/i;
const PARAMETER_PATTERN = /([\w-]+)[ \t]*=[ \t]*(?:"((?:[^"\\]|\\.)*)"|([^\s,"]+))[ \t]*(?:,[ \t,]*|$)/gy;

export function encodeSignedRequest({body, ...request}: SignableRequest): string {
    const members = encodeMembers(request);
    return joinMembers(body === undefined ? members : setMember(members, 'content', body));
}

/** `request.body` must be canonical JSON. */
export function buildAuthorizationHeader(request: Omit<SignableRequest, 'origin'>, key: SigningKey): string {
    const signature = signText(encodeSignedRequest({...request, origin: key.serverName}), key);
    return `X-Matrix origin="${key.serverName}",destination="${request.destination}",key="${key.keyId}",sig="${signature}"`;
}

export function parseAuthorizationHeader(header: string): RequestCredentials | undefined {
    if (!SCHEME_PATTERN.test(header)) {
        return undefined;
    }

    const parameters = new Map<string, string | undefined>();
    for (const [, name = '', quotedValue, bareValue] of header.replace(SCHEME_PATTERN, '').matchAll(PARAMETER_PATTERN)) {
        parameters.set(name.toLowerCase(), quotedValue?.replace(/\\(.)/g, '$1') ?? bareValue);
    }

    const [origin, keyId, signature] = ['origin', 'key', 'sig'].map((name) => parameters.get(name));
    return origin && keyId && signature ? {origin, keyId, signature, destination: parameters.get('destination')} : undefined;
}
