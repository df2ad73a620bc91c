import {useCallback, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {foldMembershipRows} from './membership_folds';
import {buildTimelineRows} from './rows';

import type {Timeline} from '@typings/timeline';

export function useTimelineRows(timeline: Timeline) {
    const {timeZone} = useIntl();
    const [pageStartKeys, setPageStartKeys] = useState<ReadonlySet<string>>(new Set());
    const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
    const firstKey = timeline.items[0]?.key;
    if (firstKey && !pageStartKeys.has(firstKey)) {
        setPageStartKeys(new Set(pageStartKeys).add(firstKey));
    }

    const rows = useMemo(
        () => foldMembershipRows(buildTimelineRows(timeline, pageStartKeys, timeZone), pageStartKeys, expandedKeys),
        [timeline, pageStartKeys, timeZone, expandedKeys],
    );
    const toggleFold = useCallback((key: string) => {
        setExpandedKeys((keys) => (keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key]));
    }, []);
    return {rows, toggleFold};
}
