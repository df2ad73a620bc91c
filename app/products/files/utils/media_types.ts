export const BINARY_MIME_TYPE = 'application/octet-stream';

/** The types that are shown or played. No browser runs any of them as a page, unlike HTML, SVG or PDF. */
const EXTENSIONS_BY_MIME_TYPE = new Map([
    ['audio/aac', '.aac'],
    ['audio/flac', '.flac'],
    ['audio/mp4', '.m4a'],
    ['audio/mpeg', '.mp3'],
    ['audio/ogg', '.ogg'],
    ['audio/wav', '.wav'],
    ['audio/webm', '.weba'],
    ['audio/x-m4a', '.m4a'],
    ['audio/x-wav', '.wav'],
    ['image/avif', '.avif'],
    ['image/bmp', '.bmp'],
    ['image/gif', '.gif'],
    ['image/heic', '.heic'],
    ['image/heif', '.heif'],
    ['image/jpeg', '.jpg'],
    ['image/jpg', '.jpg'],
    ['image/png', '.png'],
    ['image/webp', '.webp'],
    ['video/3gpp', '.3gp'],
    ['video/mp4', '.mp4'],
    ['video/ogg', '.ogv'],
    ['video/quicktime', '.mov'],
    ['video/webm', '.webm'],
]);

/** Returns `declaredType` without its parameters if it is allow-listed, and otherwise a type that browsers only download. */
export function toSafeMimeType(declaredType: string): string {
    const mimeType = declaredType.replace(/;.*/s, '').trim().toLowerCase();
    return EXTENSIONS_BY_MIME_TYPE.has(mimeType) ? mimeType : BINARY_MIME_TYPE;
}

/** Stored files have an extension, because the iOS player selects its decoder by it. */
export function getMediaExtension(declaredType: string): string {
    return EXTENSIONS_BY_MIME_TYPE.get(toSafeMimeType(declaredType)) ?? '';
}

export function isMediaType(declaredType: string, topLevelType: 'audio' | 'image' | 'video'): boolean {
    return toSafeMimeType(declaredType).startsWith(`${topLevelType}/`);
}

/** A GIF is sent unchanged, since encoding would lose its animation. */
export function isCompressible({mimeType, size}: {mimeType: string; size: number}): boolean {
    return size > 0 && isMediaType(mimeType, 'image') && toSafeMimeType(mimeType) !== 'image/gif';
}
