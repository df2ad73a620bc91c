import {emailSchema} from '@chancery/protocol/account_api';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';

import type {ProviderSettings} from '#settings/provider_schema';
import type {ExternalProfile} from './types.ts';

/** Accepts one value or a list, as claims and attributes may be either. */
export function listTextValues(attribute: unknown): string[] {
    return [attribute].flat().filter((value) => typeof value === 'string' || typeof value === 'number').map(String).filter(Boolean);
}

export function cleanDisplayName(name: string | undefined): string | undefined {
    return name?.replace(/\p{Cc}+/gu, ' ').trim().slice(0, MAX_DISPLAY_NAME_LENGTH).toWellFormed();
}

/** Applies the attribute mapping and the group rules of a provider. */
export function buildProfile(settings: ProviderSettings, subject: unknown, getAttribute: (name: string) => unknown): ExternalProfile {
    const [subjectValue, ...otherSubjectValues] = listTextValues(subject);
    if (subjectValue === undefined || otherSubjectValues.length > 0) {
        throw new Error(`Expected exactly one value of the subject attribute ${settings.SUBJECT_ATTRIBUTE ?? 'NameID'}`);
    }

    const getFirstValue = (name: string) => listTextValues(getAttribute(name))[0];
    const groups = new Set(listTextValues(getAttribute(settings.GROUPS_ATTRIBUTE)));
    const isAdmin = settings.ADMIN_GROUPS?.some((group) => groups.has(group));
    const isInAllowedGroup = settings.ALLOWED_GROUPS?.some((group) => groups.has(group)) ?? true;
    return {
        subject: subjectValue,
        username: getFirstValue(settings.USERNAME_ATTRIBUTE),
        displayName: cleanDisplayName(getFirstValue(settings.NAME_ATTRIBUTE)),
        email: emailSchema.safeParse(getFirstValue(settings.EMAIL_ATTRIBUTE)).data,
        isAllowed: isInAllowedGroup || isAdmin === true,
        isAdmin,
    };
}
