import type {IntlShape} from 'react-intl';

export function formatTimestamp(intl: IntlShape, timestamp: number): string {
    return intl.formatMessage({id: 'admin.timestamp', defaultMessage: '{date}, {time}'}, {
        date: intl.formatDate(timestamp, {day: 'numeric', month: 'short', year: 'numeric'}),
        time: intl.formatTime(timestamp, {format: 'clock'}),
    });
}
