/** Resolves with undefined if `operation` rejects its input. A trap leaves the module's memory undefined, so it is rethrown. */
export async function tryUntrustedInput<Result>(operation: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
        return await operation();
    } catch (error) {
        if (error instanceof WebAssembly.RuntimeError) {
            throw error;
        }
        return undefined;
    }
}
