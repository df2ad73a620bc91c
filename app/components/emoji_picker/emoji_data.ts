import {runAction} from '@actions/run_action';

import type {Language} from '@chancery/protocol/languages';
import type {ActionResult} from '@utils/errors';

export type EmojiEntry = {
    emoji: string;
    label: string;

    /** The Emojibase group. */
    group: number;
    searchText: string;
};

/** Many devices in use have no glyphs for later versions of Unicode Emoji. */
const MAX_EMOJI_VERSION = 14;

const DATA_LOADERS = {
    en: () => import('emojibase-data/en/data.json'),
    de: () => import('emojibase-data/de/data.json'),
    fr: () => import('emojibase-data/fr/data.json'),
};

/** The data is large, so it loads when the picker first opens. */
export function loadEmojiEntries(language: Language): Promise<ActionResult<EmojiEntry[]>> {
    return runAction(async () => {
        const {default: emojis} = await DATA_LOADERS[language]();
        return emojis.
            filter(({version}) => version <= MAX_EMOJI_VERSION).
            sort((first, second) => (first.order ?? 0) - (second.order ?? 0)).
            flatMap(({emoji, label, group, tags = []}) => (
                group === undefined ? [] : {emoji, label, group, searchText: [label, ...tags].join(' ')}
            ));
    });
}
