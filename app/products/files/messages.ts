import {getFileExtension} from './utils/file_name';

import type {Attachment} from './types';
import type {IntlShape} from 'react-intl';

const UNIT_RATIO = 1024;
const ASCENDING_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte'];

/** Rounds up to a tenth, so that a file just over a round limit does not read as equal to it. */
export function formatFileSize(intl: IntlShape, byteCount: number): string {
    const exponent = Math.max(ASCENDING_UNITS.findLastIndex((_unit, index) => byteCount >= UNIT_RATIO ** index), 0);
    const amount = Math.ceil((byteCount / (UNIT_RATIO ** exponent)) * 10) / 10;
    return intl.formatMessage(
        {id: 'files.size', defaultMessage: '{unit, select, byte {{amount, plural, one {# byte} other {# bytes}}} kilobyte {{amount, number} KB} megabyte {{amount, number} MB} other {{amount, number} GB}}'},
        {unit: ASCENDING_UNITS[exponent], amount},
    );
}

/** For example "PDF · 1.2 MB". */
export function formatFileDetails(intl: IntlShape, {name, size}: Pick<Attachment, 'name' | 'size'>): string {
    const type = getFileExtension(name).slice(1).toUpperCase();
    return [type, size === undefined ? '' : formatFileSize(intl, size)].filter(Boolean).join(' · ');
}

/** The text that stands for an attachment in previews, quotes and notifications. */
export function formatAttachmentSummary(intl: IntlShape, {kind, name, caption}: Attachment): string {
    const label = intl.formatMessage(
        {id: 'files.summary.label', defaultMessage: '{kind, select, image {Photo} video {Video} other {{name}}}'},
        {kind, name},
    );
    return caption ? intl.formatMessage({id: 'files.summary.captioned', defaultMessage: '{label}: {caption}'}, {label, caption}) : label;
}
