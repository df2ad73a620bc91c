import type {RuntimeDependencies} from '@typings/runtime';

type DeviceStorage = Pick<RuntimeDependencies, 'sqlite' | 'secureStore' | 'settings' | 'cryptoHost' | 'files'>;

/** Receives the name and arguments of each storage call before it runs, for example `sqlite.executeQuery`. */
export type StorageObserver = (callName: string, callArguments: unknown[]) => void;

type Handle = {close: () => Promise<void>};

/** The storage of a device as one process sees it. After `kill`, no call starts or returns, so the process runs no clean-up code. */
export class KillableStorage {
    readonly storage: DeviceStorage;
    readonly #observeCall: StorageObserver;
    readonly #handles = new Set<Handle>();
    readonly #pendingCalls = new Set<Promise<unknown>>();
    #isKilled = false;

    constructor(storage: DeviceStorage, observeCall: StorageObserver) {
        this.#observeCall = observeCall;
        this.storage = {
            sqlite: this.#wrapMethods('sqlite', storage.sqlite),
            secureStore: this.#wrapMethods('secureStore', storage.secureStore),
            settings: this.#wrapMethods('settings', storage.settings),
            cryptoHost: this.#wrapMethods('cryptoHost', storage.cryptoHost),
            files: {...storage.files, storage: this.#wrapMethods('fileStorage', storage.files.storage)},
        };
    }

    /** Closes databases and crypto ports as the operating system would, which rolls back an open transaction. */
    async kill(): Promise<void> {
        this.#isKilled = true;
        await Promise.allSettled(this.#pendingCalls);
        await Promise.all([...this.#handles].map((handle) => handle.close()));
    }

    #wrapMethods<Target extends object>(targetName: string, target: Target): Target {
        return new Proxy(target, {
            get: (_target, methodName: string) => {
                const isMethod = typeof target[methodName] === 'function';
                return isMethod ? (...values) => this.#callMethod(targetName, target, methodName, values) : target[methodName];
            },
        });
    }

    async #callMethod(targetName: string, target: object, methodName: string, values: unknown[]): Promise<unknown> {
        if (!this.#isKilled) {
            this.#observeCall(`${targetName}.${methodName}`, values);
        }

        const call = this.#isKilled ? undefined : this.#callAndTrackHandle(targetName, target, methodName, values);
        this.#pendingCalls.add(call);
        await Promise.allSettled([call]);
        this.#pendingCalls.delete(call);
        return this.#isKilled ? Promise.withResolvers().promise : call;
    }

    async #callAndTrackHandle(targetName: string, target: object, methodName: string, values: unknown[]): Promise<unknown> {
        const result = await target[methodName](...values);
        if (methodName === 'close') {
            this.#handles.delete(target as Handle);
        }
        if (methodName === 'openDatabase' || methodName === 'openPort') {
            this.#handles.add(result);
            return this.#wrapMethods(targetName, result);
        }
        return result;
    }
}
