import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import {useDebouncedValue} from '@hooks/debounced_value';

type Props = {
    isJoining: boolean;
};

const SLOW_JOIN_MS = 1_500;

/** Explains the wait once a join has become slow. */
export default function JoinProgress({isJoining}: Props) {
    const intl = useIntl();
    const isSlow = useDebouncedValue(isJoining, isJoining ? SLOW_JOIN_MS : 0);
    return isJoining && isSlow && (
        <Banner
            icon='timer-sand'
            message={intl.formatMessage({id: 'join_progress.slow', defaultMessage: 'Still joining. A large room at another organisation can take a few minutes. You can carry on meanwhile: it will appear in your chats.'})}
        />
    );
}
