import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref} from 'react';
import {useIntl} from 'react-intl';
import {Platform, StyleSheet, View} from 'react-native';

import ListCell from '@components/list_cell';
import {useCurrentDayTs} from '@hooks/current_day';

import {useReadTracking} from '../presence/read_tracking';

import HistoryHeader from './history_header';
import {usePaging} from './paging';
import Row from './row';
import {buildTimelineRows, type TimelineRow} from './rows';
import {AUTOSCROLL_THRESHOLD, END_PADDING, useViewportResizeHandler} from './viewport_resize';

import type {Room} from '@typings/rooms';
import type {Timeline} from '@typings/timeline';

export type TimelineListHandle = {
    scrollToLatest: () => void;
};

type Props = {
    room: Room;
    timeline: Timeline;
    ref?: Ref<TimelineListHandle>;
};

// React Native Web would blur the composer on every scroll event, including those that a new message causes.
const KEYBOARD_DISMISS_MODE = Platform.select({ios: 'interactive', android: 'on-drag'} as const);

const styles = StyleSheet.create({
    viewport: {flex: 1},
    content: {paddingBottom: END_PADDING},
});

function useTimelineRows(timeline: Timeline): TimelineRow[] {
    const {timeZone} = useIntl();
    const [pageStartKeys, setPageStartKeys] = useState<ReadonlySet<string>>(new Set());
    const firstKey = timeline.items[0]?.key;
    if (firstKey && !pageStartKeys.has(firstKey)) {
        setPageStartKeys(new Set(pageStartKeys).add(firstKey));
    }
    return useMemo(() => buildTimelineRows(timeline, pageStartKeys, timeZone), [timeline, pageStartKeys, timeZone]);
}

export default function TimelineList({room, timeline, ref}: Props) {
    const {roomId} = room;
    const intl = useIntl();
    const listRef = useRef<FlashListRef<TimelineRow>>(null);
    const rows = useTimelineRows(timeline);
    const currentDayTs = useCurrentDayTs();
    const paging = usePaging(roomId, timeline, listRef);
    const handleViewportResize = useViewportResizeHandler(listRef);
    const readTracking = useReadTracking(roomId, rows, ({item}) => (item.kind === 'message' ? item.eventId : undefined));
    const showsSenderNames = !room.isDirect || room.joinedMemberCount > 2;

    useImperativeHandle(ref, () => ({scrollToLatest: () => listRef.current?.scrollToEnd({animated: false})}), []);

    const renderRow = useCallback<ListRenderItem<TimelineRow>>(({item: row}) => (
        <Row
            {...row}
            roomId={roomId}
            showsSenderName={showsSenderNames}
            currentDayTs={currentDayTs}
        />
    ), [roomId, showsSenderNames, currentDayTs]);

    return (
        <View
            onLayout={handleViewportResize}
            style={styles.viewport}
        >
            <FlashList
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
                maintainVisibleContentPosition={{
                    startRenderingFromBottom: true,
                    autoscrollToBottomThreshold: timeline.hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
                    animateAutoScrollToBottom: false,
                }}
                onLoad={paging.handleListLoad}
                onScroll={paging.loadOlderNearStart}
                onEndReached={paging.loadNewer}
                onEndReachedThreshold={1}
                ListHeaderComponent={(
                    <HistoryHeader
                        timeline={timeline}
                        currentDayTs={currentDayTs}
                        hasFailed={paging.hasFailed}
                        onRetry={paging.retryOlder}
                    />
                )}
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={styles.content}
                testID='room.timeline'
            />
        </View>
    );
}
