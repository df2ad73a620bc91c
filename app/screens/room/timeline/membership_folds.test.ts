import {expect, it} from 'vitest';

import {foldMembershipRows} from './membership_folds';

function buildJoinRows(keys: string) {
    return [...keys].map((key) => ({item: {kind: 'state', key, change: {kind: 'membership', change: 'joined'}}, startsDay: false}));
}

function listKeys(rows: Array<{item: {key: string}}>): string {
    return rows.map((row) => row.item.key).join('');
}

it('leaves three changes unfolded', () => {
    expect(listKeys(foldMembershipRows(buildJoinRows('abc'), new Set(), []))).toBe('abc');
});

it('folds four changes into their first row', () => {
    expect(foldMembershipRows(buildJoinRows('abcd'), new Set(), [])).toMatchObject([{fold: {changes: {length: 4}, isExpanded: false}}]);
});

it('starts another fold after eight changes', () => {
    expect(listKeys(foldMembershipRows(buildJoinRows('abcdefghijkl'), new Set(), []))).toBe('ai');
});

it('shows every row of an expanded fold', () => {
    expect(listKeys(foldMembershipRows(buildJoinRows('abcd'), new Set(), ['a']))).toBe('abcd');
});

it('keeps an existing fold apart from the changes of an older page', () => {
    expect(listKeys(foldMembershipRows(buildJoinRows('abcdefgh'), new Set('e'), []))).toBe('ae');
});
