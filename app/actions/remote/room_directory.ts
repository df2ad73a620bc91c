import {runAction} from '@actions/run_action';
import {getDirectoryPage} from '@client/rest/room_directory';

import type {Page} from '@typings/page';
import type {DirectoryRoom} from '@typings/room_details';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** Finds the organisation's listed rooms by name, topic and alias, the largest first. An empty `term` matches all of them. */
export function searchRoomDirectory({client}: SessionContext, term: string, token?: string): Promise<ActionResult<Page<DirectoryRoom>>> {
    return runAction(() => getDirectoryPage(client, term, token));
}
