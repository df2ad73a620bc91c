import {MatrixError} from '@chancery/protocol/errors';
import {MAX_JSON_DEPTH} from '@chancery/protocol/limits';

import type {z} from 'zod';

const MAX_REPORTED_PATH_LENGTH = 200;

/** Rejects parsed JSON that could not be stored and returned unchanged: too deep, with a lone surrogate or with an overflowed number. */
export function assertWellFormedJson(value: unknown, depth = 1): void {
    if (typeof value === 'string' && !value.isWellFormed()) {
        throw new MatrixError(400, 'M_BAD_JSON', 'A string contains a lone surrogate');
    }
    if (typeof value === 'number' && !Number.isFinite(value)) {
        throw new MatrixError(400, 'M_BAD_JSON', 'A number is out of range');
    }
    if (typeof value !== 'object' || value === null) {
        return;
    }
    if (ArrayBuffer.isView(value)) {
        throw new MatrixError(400, 'M_BAD_JSON', 'A binary Socket.IO attachment has no JSON form');
    }
    if (depth > MAX_JSON_DEPTH) {
        throw new MatrixError(400, 'M_BAD_JSON', `JSON is nested deeper than ${MAX_JSON_DEPTH} levels`);
    }

    const children: unknown[] = Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value) as unknown[]];
    for (const child of children) {
        assertWellFormedJson(child, depth + 1);
    }
}

/** Throws a 400 with `errcode` that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, errcode: string): Output {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }

    const [issue] = result.error.issues;
    const path = issue?.path.join('.').slice(0, MAX_REPORTED_PATH_LENGTH);
    throw new MatrixError(400, errcode, [path, issue?.message].filter(Boolean).join(': '));
}
