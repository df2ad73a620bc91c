import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {observeCallSummary, type CallSummary} from '@calls/call_summary';
import {useActiveCallMembers, useServerTs} from '@calls/hooks';
import {CALL_KINDS, CALL_MESSAGES, OUTCOME_TITLES} from '@calls/messages';
import Icon from '@components/icon';
import Text from '@components/text';
import {TYPOGRAPHY} from '@constants/typography';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {formatDuration} from '@utils/duration';

import type {CallContent} from '@calls/call_content';
import type {BodyProps} from '@screens/room/message/body/types';

const ICONS = {voice: 'phone-outline', video: 'video-outline', group: 'account-group-outline'} as const;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12},
    texts: {flexShrink: 1},
    status: {minHeight: TYPOGRAPHY.secondary.lineHeight},
});

function formatSummary(intl: IntlShape, summary: CallSummary, isOwn: boolean): string {
    switch (summary.status) {
        case 'ringing':
            return intl.formatMessage(CALL_MESSAGES.ringing);
        case 'answered':
            return intl.formatMessage({id: 'calls.summary.answered', defaultMessage: 'Answered'});
        case 'completed':
            return intl.formatMessage({id: 'calls.summary.completed', defaultMessage: 'Lasted {duration}'}, {duration: formatDuration(summary.durationMs)});
        case 'missed':
            return intl.formatMessage(isOwn ? OUTCOME_TITLES.no_answer : OUTCOME_TITLES.missed);
        case 'busy':
            return intl.formatMessage(isOwn ? OUTCOME_TITLES.busy : OUTCOME_TITLES.missed);
        case 'declined':
            return intl.formatMessage({id: 'calls.summary.declined', defaultMessage: 'Declined'});
        case 'unencrypted':
            return intl.formatMessage({id: 'calls.summary.unencrypted', defaultMessage: 'Declined, because it was not end-to-end encrypted'});
        case 'crossed':
            return intl.formatMessage({id: 'calls.summary.crossed', defaultMessage: 'You called each other at the same time'});
        case 'failed':
            return intl.formatMessage(OUTCOME_TITLES.unreachable);
    }
}

function useCallSummary(roomId: string, callId: string): CallSummary | undefined {
    const session = useSession();
    const {data: summary} = useLiveQuery(useMemo(() => observeCallSummary(session, {roomId, callId}), [session, roomId, callId]));
    const expiresTs = summary?.status === 'ringing' ? summary.expiresTs : Infinity;
    return useServerTs([expiresTs]) < expiresTs ? summary : {status: 'missed'};
}

export default function CallBody({roomId, message, content: {callId, callKind}, textColor, mutedColor}: BodyProps<CallContent>) {
    const intl = useIntl();
    const summary = useCallSummary(roomId, callId);
    const isInProgress = useActiveCallMembers(roomId).some((member) => member.callId === callId);
    const isMissed = !message.isOwn && (summary?.status === 'missed' || summary?.status === 'busy');
    const status = isInProgress ? intl.formatMessage({id: 'calls.summary.in_progress', defaultMessage: 'In progress'}) : summary && formatSummary(intl, summary, message.isOwn);

    return (
        <View
            style={styles.row}
            testID='calls.timeline_entry'
        >
            <Icon
                name={isMissed ? 'phone-missed-outline' : ICONS[callKind]}
                color={isMissed ? 'errorText' : textColor}
            />
            <View style={styles.texts}>
                <Text
                    variant='bodyStrong'
                    color={textColor}
                >
                    {intl.formatMessage(CALL_KINDS[callKind])}
                </Text>
                <Text
                    variant='secondary'
                    color={isMissed ? 'errorText' : mutedColor}
                    style={styles.status}
                >
                    {status}
                </Text>
            </View>
        </View>
    );
}
