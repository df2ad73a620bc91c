import {parseSyncToken} from '#stream/sync_token';
import {readAccountData} from '#sync/account_data';
import {listDeviceListChanges, readKeyCounts, readToDeviceUpdate} from '#sync/device_updates';
import {loadRoomRanges} from '#sync/room_ranges';
import {readEphemeralEvents} from '#sync/sync_response';
import {EventType} from '@chancery/protocol/events';

import {formatPositionToken} from './connection_store.ts';
import {loadSectionRanges, mayHaveUpdates, wasUpToDate} from './room_selection.ts';

import type {RoomSelection, SlidingContext} from './types.ts';
import type {BasicEvent} from '@chancery/protocol/events';

/** Receipts by event ID, receipt type and user ID. */
type ReceiptContent = Record<string, Record<string, Record<string, {thread_id?: string}>>>;

type ExtensionResult = {body: object; hasUpdates: boolean};

/** The extension has its own token, which outlives the connection. One from before a database restore acknowledges nothing. */
async function buildToDevice({dependencies, request, range, epoch}: SlidingContext): Promise<ExtensionResult> {
    const {since, limit} = request.body.extensions?.to_device ?? {};
    const token = since ? parseSyncToken(since) : undefined;
    const acknowledgedPosition = token?.epoch === epoch && token.toDevicePosition <= range.upTo ? token.toDevicePosition : 0;
    const {events, position} = await readToDeviceUpdate(dependencies, range, request.requester.deviceId, acknowledgedPosition, limit);
    return {body: {next_batch: formatPositionToken({epoch, position}), events}, hasUpdates: events.length > 0};
}

async function buildEncryption({dependencies, request, range, changedRoomIds}: SlidingContext): Promise<ExtensionResult> {
    const {feed, since} = range;
    const keyCounts = await readKeyCounts(dependencies, range, request.requester.deviceId);
    const deviceLists = await listDeviceListChanges(dependencies, range, await loadRoomRanges(dependencies, range, [...changedRoomIds]));
    const body = {
        device_lists: since && deviceLists,
        device_one_time_keys_count: keyCounts.oneTimeKeyCounts,
        device_unused_fallback_key_types: keyCounts.unusedFallbackKeyTypes,
    };
    const hasNewKeyCounts = since !== undefined && feed.hasChanged('key_counts', since.position);
    return {body, hasUpdates: hasNewKeyCounts || deviceLists.changed.length + deviceLists.left.length > 0};
}

async function buildAccountData(context: SlidingContext, {roomIds}: RoomSelection): Promise<ExtensionResult> {
    const scope = new Set(roomIds.account_data);
    const newRoomIds = new Set(roomIds.account_data.filter((roomId) => !wasUpToDate(context, 'account_data', roomId)));
    const globalEvents: BasicEvent[] = [];
    const rooms: Record<string, BasicEvent[]> = {};
    for (const {roomId, ...event} of await readAccountData(context.dependencies, context.range, newRoomIds)) {
        if (roomId === undefined) {
            globalEvents.push(event);
        } else if (scope.has(roomId)) {
            (rooms[roomId] ??= []).push(event);
        }
    }
    return {body: {global: globalEvents, rooms}, hasUpdates: globalEvents.length + Object.keys(rooms).length > 0};
}

/** The extension has one event per room. Where a user has several receipts on one event, the unthreaded one takes precedence. */
function mergeReceiptEvents(events: BasicEvent[]): BasicEvent | undefined {
    const content: ReceiptContent = {};
    const receiptEvents = events.filter(({type}) => type === EventType.Receipt);
    const entries = receiptEvents.flatMap((event) => Object.entries(event.content as ReceiptContent));
    for (const [eventId, receiptsByType] of entries) {
        for (const [type, receipts] of Object.entries(receiptsByType)) {
            const merged = (content[eventId] ??= {})[type] ??= {};
            const additions = Object.entries(receipts).filter(([userId, receipt]) => !merged[userId] || receipt.thread_id === undefined);
            Object.assign(merged, Object.fromEntries(additions));
        }
    }
    return entries.length > 0 ? {type: EventType.Receipt, content} : undefined;
}

async function buildEphemeral(context: SlidingContext, {roomIds}: RoomSelection, section: 'receipts' | 'typing'): Promise<ExtensionResult> {
    const ranges = await loadSectionRanges(context, section, roomIds[section].filter((roomId) => mayHaveUpdates(context, section, roomId)));
    const rooms: Record<string, BasicEvent> = {};
    for (const [roomId, events] of await readEphemeralEvents(context.dependencies, context.range.feed, ranges)) {
        const event = section === 'receipts' ? mergeReceiptEvents(events) : events.find(({type}) => type === EventType.Typing);
        if (event) {
            rooms[roomId] = event;
        }
    }
    return {body: {rooms}, hasUpdates: Object.keys(rooms).length > 0};
}

/** Builds the extensions that the request enables. */
export async function buildExtensions(context: SlidingContext, selection: RoomSelection): Promise<ExtensionResult> {
    const builders = [
        ['to_device', () => buildToDevice(context)],
        ['e2ee', () => buildEncryption(context)],
        ['account_data', () => buildAccountData(context, selection)],
        ['receipts', () => buildEphemeral(context, selection, 'receipts')],
        ['typing', () => buildEphemeral(context, selection, 'typing')],
    ] as const;
    const enabledBuilders = builders.filter(([name]) => context.request.body.extensions?.[name]?.enabled);
    const results = await Promise.all(enabledBuilders.map(async ([name, buildExtension]) => ({name, ...await buildExtension()})));
    return {body: Object.fromEntries(results.map(({name, body}) => [name, body])), hasUpdates: results.some(({hasUpdates}) => hasUpdates)};
}
