import {MatrixError} from '@chancery/protocol/errors';

/** About 15 MB of heap once parsed. */
const MAX_BODY_VALUES = 250_000;

/**
 * Counts the values in `json` without parsing it. A parsed value takes up to 30 times the memory of its text, so a limit on
 * bytes alone does not bound the cost of `JSON.parse`. An empty array or object counts twice.
 */
export function hasTooManyValues(json: string, maxCount: number): boolean {
    if (json.length <= maxCount) {
        return false;
    }

    let valueCount = 0;
    let isInString = false;
    for (let index = 0; index < json.length && valueCount <= maxCount; index++) {
        const character = json[index];
        if (character === '\\') {
            index++;
        } else if (character === '"') {
            isInString = !isInString;
        } else if (!isInString && (character === ',' || character === '[' || character === '{')) {
            valueCount++;
        }
    }
    return valueCount > maxCount;
}

export function assertBodyValueCount(json: string): void {
    if (hasTooManyValues(json, MAX_BODY_VALUES)) {
        throw new MatrixError(413, 'M_TOO_LARGE', `The request body has more than ${MAX_BODY_VALUES} JSON values`);
    }
}
