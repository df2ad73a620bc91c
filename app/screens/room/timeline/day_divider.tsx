import {useIntl} from 'react-intl';

import {formatDay} from '@utils/dates';

import Divider from './divider';

type Props = {
    timestamp: number;
    currentDayTs: number;
};

export default function DayDivider({timestamp, currentDayTs}: Props) {
    const intl = useIntl();
    return <Divider label={formatDay(intl, timestamp, currentDayTs)} />;
}
