import {glob} from 'node:fs/promises';
import path from 'node:path';

import {dereference} from '@apidevtools/json-schema-ref-parser';

import {readSetting} from '../federation/synapse.ts';

export type Operation = {
    method: string;

    /** The full path, with parameters in braces. */
    path: string;
    responses: Record<string, {content?: Record<string, {schema?: object}>}>;
};

function resolveApiPath(relativePath: string): string {
    return path.join(readSetting('MATRIX_SPEC_DIR'), 'data/api', relativePath);
}

async function readOperations(filePath: string): Promise<Operation[]> {
    const {paths, servers: [{variables}]} = await dereference(filePath);

    // Two operations with the same method and path differ by a trailing space.
    return Object.entries(paths).flatMap(([template, methods]) => Object.entries(methods).map(([method, {responses}]) => ({
        method: method.toUpperCase(),
        path: variables.basePath.default + template.trim(),
        responses,
    })));
}

export async function loadOperations(api: 'client-server' | 'server-server'): Promise<Operation[]> {
    return (await Array.fromAsync(glob(resolveApiPath(`${api}/*.yaml`)), readOperations)).flat();
}

export function loadErrorSchema(): Promise<object> {
    return dereference(resolveApiPath('client-server/definitions/errors/error.yaml'));
}
