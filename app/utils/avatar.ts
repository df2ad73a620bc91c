import {AVATAR_COLORS} from '@constants/theme';

/** Returns the first letter or digit of each of the first two words of `name`. */
export function getInitials(name: string): string {
    const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
    return initials.slice(0, 2).join('').toUpperCase() || '#';
}

export function getAvatarColor(name: string): string | undefined {
    const hash = Array.from(name).reduce((sum, character) => ((sum * 131) + character.charCodeAt(0)) % 65_521, 0);
    return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}
