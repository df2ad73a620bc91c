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

/** An unknown variable is an error, because a misspelt `ALLOWED_GROUPS` would admit everybody at the provider. */
function parseProviderVariables<Output>(schema: z.ZodType<Output> & {shape: Shape}, environment: Environment, prefix: string): Output {
    const knownNames = ['TYPE', ...Object.keys(schema.shape)].map((name) => prefix + name);
    const unknownName = Object.keys(environment).find((name) => name.startsWith(prefix) && environment[name] && !knownNames.includes(name));
    if (unknownName !== undefined) {
        throw new StartupError(`${unknownName} is not a setting of this type of provider. See docs/settings.md.`);
    }
    return parseVariables(schema, schema.shape, environment, prefix);
}

function parseProviderSettings(id: string, environment: Environment): ProviderSettings {
    const prefix = getProviderPrefix(id);
    const {TYPE: type} = parseVariables(providerTypeSchema, providerTypeSchema.shape, environment, prefix);
    switch (type) {
        case 'oidc':
            return {id, type, ...parseProviderVariables(oidcSchema, environment, prefix)};
        case 'saml':
            return {id, type, ...parseProviderVariables(samlSchema, environment, prefix)};
        case 'ldap':
            return {id, type, ...parseProviderVariables(ldapSchema, environment, prefix)};
    }
}

/** An empty variable counts as unset. Errors never repeat a value, because it may contain a password. */
export function parseSettings(environment: Environment): Settings {
    const settings = parseVariables(settingsSchema, environmentSchema.shape, environment);
    return {...settings, providers: settings.providerIds.map((id) => parseProviderSettings(id, environment))};
}

/** These are not errors, because Kubernetes defines variables such as `CHANCERY_SERVICE_HOST` for a service named "chancery". */
export function listIgnoredVariables(environment: Environment, {providerIds}: Settings): string[] {
    const isRead = (name: string) => name in environmentSchema.shape || providerIds.some((id) => name.startsWith(getProviderPrefix(id)));
    return Object.keys(environment).filter((name) => name.startsWith('CHANCERY_') && !isRead(name));
}
