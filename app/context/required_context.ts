import {createContext, use} from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
    const Context = createContext<Value | undefined>(undefined);

    function useValue(): Value {
        const value = use(Context);
        if (value === undefined) {
            throw new Error(`${name} has no provider above this component`);
        }
        return value;
    }

    return [Context, useValue] as const;
}
