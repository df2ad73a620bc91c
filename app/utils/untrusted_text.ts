const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const DIRECTION_OVERRIDE = /[\u202a-\u202e\u2066-\u2069]/g;
const CONTROL_OR_SPACE = /[\p{Cc}\s]+/gu;
const INVISIBLE_OR_SPACE = /[\p{Default_Ignorable_Code_Point}\u2800\s]/gu;

export function replaceLoneSurrogates(text: string): string {
    return text.replace(LONE_SURROGATE, '\ufffd');
}

export function removeDirectionOverrides(text: string): string {
    return text.replace(DIRECTION_OVERRIDE, '');
}

/** Returns the same key for names that differ only in case, spacing, Unicode form or invisible characters. */
export function getNameKey(name: string): string {
    return name.normalize('NFKC').replace(INVISIBLE_OR_SPACE, '').toLowerCase();
}

/** Returns `value` as one line of at most `maxLength` code units, or undefined if it is not a string with visible characters. */
export function sanitizeLabel(value: unknown, maxLength: number): string | undefined {
    if (typeof value !== 'string') {
        return undefined;
    }

    const line = removeDirectionOverrides(value).replace(CONTROL_OR_SPACE, ' ').trim();
    const label = replaceLoneSurrogates(line.slice(0, maxLength));
    return getNameKey(label) === '' ? undefined : label;
}
