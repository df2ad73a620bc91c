import {StartupError} from '#utils/startup_error';

import {environmentSchema, settingsSchema} from './schema.ts';

import type {Settings} from './schema.ts';

type SettingName = keyof typeof environmentSchema.shape;

/** An empty variable counts as unset. Errors never repeat a value, because it may contain a password. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
    const variables = Object.fromEntries(Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]));
    const result = settingsSchema.safeParse(variables);
    if (result.success) {
        return result.data;
    }

    const messages = result.error.issues.map(({path, message}) => {
        const name = path[0] as SettingName;
        if (variables[name] === undefined) {
            return `${name} is not set. ${environmentSchema.shape[name].description}`;
        }
        return `${name} is invalid: ${message}.`;
    });
    throw new StartupError([...new Set(messages)].join(' '));
}
