import type {TimelineRow} from './rows';
import type {MembershipChange} from '@typings/timeline';

const MIN_FOLD_SIZE = 4;

/** A full window must have more rows than the viewport and both paging margins, or both ends would page without end. */
const MAX_FOLD_SIZE = 8;

function getChange({item}: TimelineRow): MembershipChange | undefined {
    return item.kind === 'state' && item.change.kind === 'membership' ? item.change.change : undefined;
}

/**
 * Replaces each long run of membership changes by its first row, unless that row's key is in `expandedKeys`. A run ends
 * before a row of `pageStartKeys`, so that an older page changes no existing row.
 */
export function foldMembershipRows(rows: TimelineRow[], pageStartKeys: ReadonlySet<string>, expandedKeys: string[]): TimelineRow[] {
    const runs: Array<[TimelineRow, ...TimelineRow[]]> = [];
    for (const row of rows) {
        const run = runs.at(-1);
        const canContinueRun = getChange(row) && !row.startsDay && !pageStartKeys.has(row.item.key);
        if (run && getChange(run[0]) && run.length < MAX_FOLD_SIZE && canContinueRun) {
            run.push(row);
        } else {
            runs.push([row]);
        }
    }

    return runs.flatMap((run) => {
        if (run.length < MIN_FOLD_SIZE) {
            return run;
        }

        const [firstRow, ...otherRows] = run;
        const fold = {changes: run.flatMap((row) => getChange(row) ?? []), isExpanded: expandedKeys.includes(firstRow.item.key)};
        return [{...firstRow, fold}, ...fold.isExpanded ? otherRows : []];
    });
}
