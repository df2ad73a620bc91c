import {Ajv2020} from 'ajv/dist/2020.js';

import {loadErrorSchema, loadOperations} from './operations.ts';

type ObservedResponse = {method: string; path: string; status: number; body: unknown};

// The schemas have OpenAPI keywords and Matrix formats that JSON Schema does not define.
const ajv = new Ajv2020({allErrors: true, strict: false, validateFormats: false, validateSchema: false});
const errorSchema = await loadErrorSchema();
const operations = [...await loadOperations('client-server'), ...await loadOperations('server-server')].map((operation) => {
    const source = operation.path.replace(/\/$/, '').replace('/{stateKey}', '(/[^/]+)?').replace(/\{\w+\}/g, '[^/]+');
    return {...operation, pattern: new RegExp(`^${source}/?$`)};
});

/** Returns undefined if the response conforms, or if it is a success of an endpoint that the specification does not have. */
export function findViolation({method, path, status, body}: ObservedResponse): string | undefined {
    const candidates = operations.filter((operation) => operation.method === method && operation.pattern.test(path));
    const label = `${method} ${candidates[0]?.path ?? path} ${status}`;
    const responses = candidates.flatMap((operation) => operation.responses[status] ?? []);
    const schemas = responses.flatMap(({content}) => content?.['application/json']?.schema ?? []);

    // Any endpoint may fail with a standard error, whether or not it lists the status.
    if (status >= 400) {
        schemas.push(errorSchema);
    } else if (candidates.length > 0 && responses.length === 0) {
        return `${label}: the status is not specified`;
    }
    return schemas.length === 0 || schemas.some((schema) => ajv.validate(schema, body)) ? undefined : `${label}: ${ajv.errorsText()}`;
}
