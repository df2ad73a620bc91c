import {MatrixError} from '@chancery/protocol/errors';
import {MAX_JSON_DEPTH} from '@chancery/protocol/limits';

/** One property of an object: its key, and `"key":value` in canonical form. */
export type EncodedMember = {
    key: string;
    text: string;
};

const FIRST_SURROGATE = 0xD800;
const LAST_SURROGATE = 0xDFFF;
const SUPPLEMENTARY_PLANE_START = 0x10000;

function createBadJsonError(message: string): MatrixError {
    return new MatrixError(400, 'M_BAD_JSON', message);
}

/** Surrogates encode code points above U+FFFF, so they sort after every other UTF-16 code unit. */
function getSortWeight(codeUnit: number): number {
    return codeUnit >= FIRST_SURROGATE && codeUnit <= LAST_SURROGATE ? codeUnit + SUPPLEMENTARY_PLANE_START : codeUnit;
}

export function compareCodePoints(left: string, right: string): number {
    const sharedLength = Math.min(left.length, right.length);
    for (let index = 0; index < sharedLength; index++) {
        const leftUnit = left.charCodeAt(index);
        const rightUnit = right.charCodeAt(index);
        if (leftUnit !== rightUnit) {
            return getSortWeight(leftUnit) - getSortWeight(rightUnit);
        }
    }
    return left.length - right.length;
}

function encodeString(text: string): string {
    if (!text.isWellFormed()) {
        throw createBadJsonError('Strings must not contain unpaired surrogates');
    }

    // For well-formed text, the escapes of JSON.stringify are exactly those of canonical JSON.
    return JSON.stringify(text);
}

function encodeValue(value: unknown, depth: number): string {
    if (typeof value === 'string') {
        return encodeString(value);
    }
    if (value === null || typeof value === 'boolean' || Number.isSafeInteger(value)) {
        return JSON.stringify(value);
    }
    if (typeof value === 'number') {
        throw createBadJsonError(`Numbers must be integers between -(2^53 - 1) and 2^53 - 1, got ${value}`);
    }
    if (typeof value !== 'object') {
        throw createBadJsonError(`A value of type ${typeof value} has no JSON form`);
    }
    if (depth > MAX_JSON_DEPTH) {
        throw createBadJsonError(`JSON must not be nested more than ${MAX_JSON_DEPTH} levels deep`);
    }
    if (Array.isArray(value)) {
        return `[${value.map((item) => encodeValue(item, depth + 1)).join(',')}]`;
    }
    return joinMembers(encodeMembers(value, depth));
}

/** Encodes each property separately, in canonical order, so that variants of one object can share the work. */
export function encodeMembers(object: object, depth = 1): EncodedMember[] {
    const members: EncodedMember[] = [];
    for (const key of Object.keys(object).sort(compareCodePoints)) {
        const value = (object as Record<string, unknown>)[key];
        if (value !== undefined) {
            members.push({key, text: `${encodeString(key)}:${encodeValue(value, depth + 1)}`});
        }
    }
    return members;
}

/** Returns a copy of `members` in which `key` has the given value. */
export function setMember(members: readonly EncodedMember[], key: string, encodedValue: string): EncodedMember[] {
    const result = members.filter((member) => member.key !== key);
    const successorIndex = result.findIndex((member) => compareCodePoints(member.key, key) > 0);
    result.splice(successorIndex === -1 ? result.length : successorIndex, 0, {key, text: `${encodeString(key)}:${encodedValue}`});
    return result;
}

export function joinMembers(members: readonly EncodedMember[]): string {
    return `{${members.map((member) => member.text).join(',')}}`;
}

/** Encodes `value` as Matrix canonical JSON, or throws `M_BAD_JSON`. Properties whose value is undefined are omitted. */
export function encodeCanonicalJson(value: unknown): string {
    return encodeValue(value, 1);
}
