function padDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
    const totalSeconds = Math.max(Math.floor(durationMs / 1_000), 0);
    const hours = Math.floor(totalSeconds / 3_600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padDigits(totalSeconds % 60);
    return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
