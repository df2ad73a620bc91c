import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Spinner from '@components/spinner';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import DayDivider from './day_divider';
import PredecessorBanner from './predecessor_banner';

import type {Timeline} from '@typings/timeline';

type Props = {
    roomId: string;
    timeline: Timeline;
    currentDayTs: number;
    hasFailed: boolean;
    onRetry: () => void;
};

const styles = StyleSheet.create({

    // The height is the same in every state, because the list does not compensate for a change in its header.
    header: {minHeight: 96, justifyContent: 'flex-end'},
    banner: {alignSelf: 'center', width: '94%', maxWidth: 400},
});

/** The area above the oldest loaded event. */
export default function HistoryHeader({roomId, timeline, currentDayTs, hasFailed, onRetry}: Props) {
    const intl = useIntl();
    if (!timeline.hasOlder) {
        return (
            <View style={styles.header}>
                <PredecessorBanner
                    roomId={roomId}
                    style={styles.banner}
                />
            </View>
        );
    }

    const oldestItem = timeline.items.find((item) => 'timestamp' in item);
    return (
        <View style={styles.header}>
            {hasFailed ? (
                <Banner
                    message={intl.formatMessage({id: 'timeline.history_failed', defaultMessage: "Can't load earlier messages"})}
                    action={{label: intl.formatMessage(COMMON_MESSAGES.retry), onPress: onRetry}}
                    style={styles.banner}
                />
            ) : <Spinner />}
            {oldestItem && (
                <DayDivider
                    timestamp={oldestItem.timestamp}
                    currentDayTs={currentDayTs}
                />
            )}
        </View>
    );
}
