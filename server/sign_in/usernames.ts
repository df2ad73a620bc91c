import anyAscii from 'any-ascii';

const MAX_USERNAME_LENGTH = 64;
const FALLBACK_USERNAME = 'user';

function convertToUsername(text: string): string {
    const unqualifiedName = text.normalize('NFC').replace(/^[^\\]*\\/, '').replace(/@.*/s, '');
    return anyAscii(unqualifiedName).
        toLowerCase().
        replace(/[^a-z0-9._\s-]/g, '').
        replace(/[.\s]+/g, '.').
        replace(/^[._-]+/, '').
        slice(0, MAX_USERNAME_LENGTH).
        replace(/[._-]+$/, '');
}

/** Transliterates the first usable of `candidates` to a valid localpart, dropping a `DOMAIN\` prefix or an `@domain` suffix. */
export function deriveUsername(candidates: Array<string | undefined>): string {
    return candidates.map((candidate) => convertToUsername(candidate ?? '')).find(Boolean) ?? FALLBACK_USERNAME;
}
