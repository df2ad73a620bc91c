import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import Banner from '@components/banner';
import Icon from '@components/icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useAction} from '@hooks/action';
import {useLiveQuery} from '@hooks/live_query';
import {voteInPoll} from '@polls/actions';
import {observePollRoom} from '@polls/queries';
import {tallyPoll, toggleAnswer} from '@polls/tally';
import {useMessageMenuTrigger} from '@screens/room/message_actions/context';

import AnswerRow, {type AnswerResult} from './answer_row';
import PollFooter from './poll_footer';

import type {PollContent, PollTally} from '@polls/types';
import type {BodyProps} from '@screens/room/message/body/types';

const useStyles = createStylesHook((theme) => ({
    card: {
        width: 360,
        maxWidth: '100%',
        gap: 4,
        marginVertical: 4,
        padding: 12,
        paddingBottom: 4,
        borderRadius: RADIUS.control,
        backgroundColor: theme.otherBubble,
    },
    otherCard: {padding: 0, paddingBottom: 0},
    kind: {flexDirection: 'row', alignItems: 'center', gap: 4},
}));

function getAnswerResults({totals, isEnded}: PollTally): AnswerResult[] {
    return totals?.voteCounts.map((voteCount) => ({
        voteCount,
        share: voteCount / Math.max(totals.voterCount, 1),
        isWinner: isEnded && voteCount > 0 && voteCount === Math.max(...totals.voteCounts),
    })) ?? [];
}

export default function PollCard({roomId, message, content: {poll}}: BodyProps<PollContent>) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const {onLongPress} = useMessageMenuTrigger(message.key);
    const {run, errorMessage} = useAction(voteInPoll);
    const {data: room} = useLiveQuery(useMemo(() => observePollRoom(session, roomId), [session, roomId]));
    const tally = useMemo(() => room && tallyPoll(poll, message, room), [poll, message, room]);
    const {ownAnswerIds = [], isEnded = false} = tally ?? {};
    const results = tally ? getAnswerResults(tally) : [];
    const isSingleChoice = poll.maxSelections === 1;

    const pressAnswer = (answerId: string) => {
        if (!isSingleChoice || !ownAnswerIds.includes(answerId)) {
            void run(session, roomId, message.key, toggleAnswer(poll, ownAnswerIds, answerId));
        }
    };

    return (
        <View
            style={[styles.card, !message.isOwn && styles.otherCard]}
            testID='room.message.poll'
        >
            <View style={styles.kind}>
                <Icon
                    name='poll'
                    size={16}
                />
                <Text
                    variant='captionStrong'
                    color='secondaryText'
                >
                    {isEnded ? intl.formatMessage({id: 'poll.ended', defaultMessage: 'Poll ended'}) : intl.formatMessage({id: 'poll.open', defaultMessage: 'Poll'})}
                </Text>
            </View>
            <Text
                variant='bodyStrong'
                color='headerText'
            >
                {poll.question}
            </Text>
            <View
                role={isSingleChoice ? 'radiogroup' : 'group'}
                aria-label={poll.question}
            >
                {poll.answers.map(({id, text}, index) => (
                    <AnswerRow
                        key={id}
                        role={isSingleChoice ? 'radio' : 'checkbox'}
                        text={text}
                        isSelected={ownAnswerIds.includes(id)}
                        isEnded={isEnded}
                        result={results[index]}
                        onPress={() => pressAnswer(id)}
                        onLongPress={onLongPress}
                    />
                ))}
            </View>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            {tally && (
                <PollFooter
                    key={message.key}
                    roomId={roomId}
                    message={message}
                    tally={tally}
                />
            )}
        </View>
    );
}
