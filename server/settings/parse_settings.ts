import {StartupError} from '#utils/startup_error';

import {getProviderPrefix, ldapSchema, oidcSchema, providerTypeSchema, samlSchema} from './provider_schema.ts';
import {environmentSchema, settingsSchema} from './schema.ts';

import type {ProviderSettings} from './provider_schema.ts';
import type {Settings} from './schema.ts';
import type {z} from 'zod';

type Environment = Record<string, string | undefined>;
type Shape = Record<string, z.ZodType>;

/** Reads the variables that `shape` names, each with `prefix`. */
function parseVariables<Output>(schema: z.ZodType<Output>, shape: Shape, environment: Environment, prefix = ''): Output {
    const variables = Object.fromEntries(Object.keys(shape).map((name) => [name, environment[prefix + name]?.trim() || undefined]));
    const result = schema.safeParse(variables);
    if (result.success) {
        return result.data;
    }

    const messages = result.error.issues.map(({path, message}) => {
        const name = String(path[0]);
        if (variables[name] === undefined) {
            return `${prefix}${name} is not set. ${shape[name]?.description}`;
        }
        return `${prefix}${name} is invalid: ${message}.`;
    });
    throw new StartupError([...new Set(messages)].join(' '));
}

function parseProviderSettings(id: string, environment: Environment): ProviderSettings {
    const prefix = getProviderPrefix(id);
    const {TYPE: type} = parseVariables(providerTypeSchema, providerTypeSchema.shape, environment, prefix);
    switch (type) {
        case 'oidc':
            return {id, type, ...parseVariables(oidcSchema, oidcSchema.shape, environment, prefix)};
        case 'saml':
            return {id, type, ...parseVariables(samlSchema, samlSchema.shape, environment, prefix)};
        case 'ldap':
            return {id, type, ...parseVariables(ldapSchema, ldapSchema.shape, environment, prefix)};
    }
}

/** An empty variable counts as unset. Errors never repeat a value, because it may contain a password. */
export function parseSettings(environment: Environment): Settings {
    const settings = parseVariables(settingsSchema, environmentSchema.shape, environment);
    return {...settings, providers: settings.providerIds.map((id) => parseProviderSettings(id, environment))};
}
