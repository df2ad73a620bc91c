import {ADMIN_PAGE_SIZE} from '@chancery/protocol/admin_api';

import type {AdminPage} from '@chancery/protocol/admin_api';

export type PageRequest = {search: string; from: number};

/** The row beyond the page shows whether another page follows. */
export const PAGE_ROW_LIMIT = ADMIN_PAGE_SIZE + 1;

/** `rows` start at the offset `from`. */
export function toOffsetPage<Item>(rows: Item[], from: number): AdminPage<Item> {
    return {items: rows.slice(0, ADMIN_PAGE_SIZE), next: rows.length > ADMIN_PAGE_SIZE ? from + ADMIN_PAGE_SIZE : undefined};
}
