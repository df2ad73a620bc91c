import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent} from 'react-native';

import ListCell from '@components/list_cell';
import {useCurrentDayTs} from '@hooks/current_day';
import {hasMessageId} from '@utils/message_id';

import {useReadTracking} from '../presence/read_tracking';

import {getDistanceFromEnd, useEndAnchor} from './end_anchor';
import HistoryFooter from './history_footer';
import HistoryHeader from './history_header';
import {TARGET_VIEW_OFFSET, useJump} from './jump';
import JumpControls from './jump_controls';
import MessageAnnouncer from './message_announcer';
import {usePaging} from './paging';
import Row from './row';
import {useTimelineRows} from './timeline_rows';

import type {TimelineRow} from './rows';
import type {Room} from '@typings/rooms';
import type {Timeline} from '@typings/timeline';

type Props = {
    room: Room;
    timeline: Timeline;
};

// React Native Web would blur the composer on every scroll event, including those that a new message causes.
const KEYBOARD_DISMISS_MODE = Platform.select({ios: 'interactive', android: 'on-drag'} as const);

/** The distance from the end, as a fraction of the viewport height, within which the list follows a new message. */
const AUTOSCROLL_THRESHOLD = 0.2;

const styles = StyleSheet.create({
    viewport: {flex: 1},
    content: {paddingBottom: 12},
});

export default function TimelineList({room, timeline}: Props) {
    const {roomId} = room;
    const {hasNewer, firstUnreadKey} = timeline;
    const intl = useIntl();
    const listRef = useRef<FlashListRef<TimelineRow>>(null);
    const {rows, toggleFold} = useTimelineRows(timeline);
    const currentDayTs = useCurrentDayTs();
    const {listKey, initialScrollIndex, isListLoaded, handleListLoad, highlightedId, loader} = useJump(roomId, rows, hasNewer, listRef);
    const olderPaging = usePaging('older', {roomId, timeline, listRef, isListLoaded});
    const newerPaging = usePaging('newer', {roomId, timeline, listRef, isListLoaded});
    const {recordScroll, restoreEnd} = useEndAnchor(listRef, hasNewer || highlightedId !== undefined);
    const readTracking = useReadTracking(roomId, rows, ({item}) => (item.kind === 'message' ? item.eventId : undefined));
    const [scrolledListKey, setScrolledListKey] = useState<number>();
    const showsSenderNames = !room.isDirect || room.joinedMemberCount > 2;

    const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
        const isFarFromEnd = getDistanceFromEnd(nativeEvent) > nativeEvent.layoutMeasurement.height / 2;
        recordScroll(nativeEvent);
        setScrolledListKey(isFarFromEnd ? listKey : undefined);
        olderPaging.loadNearEdge();
        newerPaging.loadNearEdge();
    };

    const renderRow = useCallback<ListRenderItem<TimelineRow>>(({item: row}) => (
        <Row
            {...row}
            roomId={roomId}
            showsSenderName={showsSenderNames}
            startsUnread={row.item.key === firstUnreadKey}
            isHighlighted={highlightedId !== undefined && row.item.kind === 'message' && hasMessageId(row.item, highlightedId)}
            currentDayTs={currentDayTs}
            onToggleFold={toggleFold}
        />
    ), [roomId, showsSenderNames, firstUnreadKey, highlightedId, currentDayTs, toggleFold]);

    return (
        <View
            onLayout={restoreEnd}
            style={styles.viewport}
        >
            <FlashList
                key={listKey}
                {...readTracking}
                ref={listRef}
                role='region'
                aria-label={intl.formatMessage({id: 'timeline.label', defaultMessage: 'Conversation'})}
                tabIndex={0}
                data={rows}
                renderItem={renderRow}
                CellRendererComponent={ListCell}
                keyExtractor={(row) => row.item.key}
                getItemType={(row) => row.item.kind}
                initialScrollIndex={initialScrollIndex}
                initialScrollIndexParams={initialScrollIndex === undefined ? undefined : {viewOffset: TARGET_VIEW_OFFSET}}
                maintainVisibleContentPosition={{
                    startRenderingFromBottom: true,
                    autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
                    animateAutoScrollToBottom: false,
                }}
                onLoad={handleListLoad}
                onScroll={handleScroll}
                onContentSizeChange={restoreEnd}
                ListHeaderComponent={(
                    <HistoryHeader
                        roomId={roomId}
                        timeline={timeline}
                        currentDayTs={currentDayTs}
                        hasFailed={olderPaging.hasFailed}
                        onRetry={olderPaging.retryLoad}
                    />
                )}
                ListFooterComponent={hasNewer ? (
                    <HistoryFooter
                        hasFailed={newerPaging.hasFailed}
                        onRetry={newerPaging.retryLoad}
                    />
                ) : undefined}
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={styles.content}
                testID='room.timeline'
            />
            <JumpControls
                roomId={roomId}
                loader={loader}
                showsLatestButton={hasNewer || scrolledListKey === listKey}
            />
            <MessageAnnouncer timeline={timeline} />
        </View>
    );
}
