// Arguments must never contain tokens, keys or message text.

export function logError(...values: unknown[]): void {
    console.error(...values);
}

export function logWarning(...values: unknown[]): void {
    console.warn(...values);
}
