import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {countCalendarDays} from '@utils/dates';

const POLL_INTERVAL_MS = 30_000;

/** Returns a timestamp within the current calendar day, so that labels such as "Today" update after midnight. */
export function useCurrentDayTs(): number {
    const {timeZone} = useIntl();
    const [dayTs, setDayTs] = useState(() => Date.now());

    useEffect(() => {
        const timer = setInterval(() => {
            if (countCalendarDays(dayTs, Date.now(), timeZone) !== 0) {
                setDayTs(Date.now());
            }
        }, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [dayTs, timeZone]);

    return dayTs;
}
