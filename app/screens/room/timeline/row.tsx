import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Text from '@components/text';
import {formatStateChange} from '@i18n/state_text';

import Message from '../message';
import ReadReceipts from '../presence/read_receipts';

import DayDivider from './day_divider';
import UnsentChange from './unsent_change';

import type {TimelineRow} from './rows';

type Props = TimelineRow & {
    roomId: string;
    showsSenderName: boolean;
    currentDayTs: number;
};

const styles = StyleSheet.create({
    notice: {paddingHorizontal: 24, paddingTop: 8, textAlign: 'center'},
});

function NoticeLine({text}: {text: string}) {
    return (
        <Text
            variant='caption'
            color='secondaryText'
            numberOfLines={4}
            style={styles.notice}
        >
            {text}
        </Text>
    );
}

function Row({item, startsDay, startsGroup, roomId, showsSenderName, currentDayTs}: Props) {
    const intl = useIntl();
    if (item.kind === 'gap') {
        return <NoticeLine text={intl.formatMessage({id: 'timeline.gap', defaultMessage: 'Some messages here have not loaded yet'})} />;
    }
    if (item.kind === 'unsent_change') {
        return (
            <UnsentChange
                roomId={roomId}
                item={item}
            />
        );
    }

    return (
        <>
            {startsDay && (
                <DayDivider
                    timestamp={item.timestamp}
                    currentDayTs={currentDayTs}
                />
            )}
            {item.kind === 'message' ? (
                <Message
                    message={item}
                    roomId={roomId}
                    startsGroup={startsGroup}
                    showsSenderName={showsSenderName}
                />
            ) : <NoticeLine text={formatStateChange(intl, item)} />}
            {item.kind === 'message' && (
                <ReadReceipts
                    roomId={roomId}
                    eventId={item.eventId}
                />
            )}
        </>
    );
}

export default memo(Row);
