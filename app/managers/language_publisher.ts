import {LANGUAGE_EVENT_TYPE, type Language} from '@chancery/protocol/languages';
import {putAccountData} from '@client/rest/users';
import {readAccountData} from '@queries/account_data';
import {languageStore} from '@store/language_store';

import {createOnlineTask} from './session_task';

import type {SessionContext} from '@typings/session';

/**
 * Tells the server which language to write the account's mail in. It does so once in each run and after each change, so that
 * devices with different languages do not overwrite each other in a loop.
 */
export function startLanguagePublisher(session: SessionContext): void {
    const {account, client, database, signal} = session;
    let publishedLanguage: Language | undefined;

    const task = createOnlineTask('Publishing the language', session, async () => {
        const {language, isRestored} = languageStore.getState();
        if (!isRestored || language === publishedLanguage) {
            return;
        }

        const content = await database.read((reader) => readAccountData(reader, LANGUAGE_EVENT_TYPE));
        if (content?.language !== language) {
            await putAccountData(client, account.userId, LANGUAGE_EVENT_TYPE, {language});
        }
        publishedLanguage = language;
    });
    signal.addEventListener('abort', languageStore.subscribe(() => task.requestRun()));
}
