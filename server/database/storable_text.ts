/** Text from an event or a peer may hold what PostgreSQL refuses: NUL, a lone surrogate, or more than an index entry can take. */
export function toStorableText(text: string, maxLength: number): string {
    return text.replaceAll('\0', '').slice(0, maxLength).toWellFormed();
}
