import {useState} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Button from '@components/button';
import ConfirmationDialog from '@components/confirmation_dialog';
import Text from '@components/text';
import {useSession} from '@context/session';
import {endPoll} from '@polls/actions';

import {formatVoteCount} from './answer_row';

import type {PollTally} from '@polls/types';
import type {MessageItem} from '@typings/timeline';

type Props = {
    roomId: string;
    message: MessageItem;
    tally: PollTally;
};

const styles = StyleSheet.create({
    footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: 8},
    status: {flex: 1, minWidth: 96, paddingVertical: 8},
    button: {marginEnd: -8},
});

function formatTotals(intl: IntlShape, {totals}: PollTally, hasAllVotes: boolean): string {
    if (totals) {
        return formatVoteCount(intl, totals.voterCount);
    }
    return hasAllVotes ?
            intl.formatMessage({id: 'poll.hidden', defaultMessage: 'Results show when the poll ends'}) :
            intl.formatMessage({id: 'poll.loading', defaultMessage: 'Waiting for the votes to load…'});
}

function formatStatus(intl: IntlShape, tally: PollTally, hasAllVotes: boolean): string {
    return [
        formatTotals(intl, tally, hasAllVotes),
        tally.encryptedCount > 0 && intl.formatMessage({id: 'poll.encrypted', defaultMessage: 'Some not yet decrypted'}),
        tally.hasQueuedVote && intl.formatMessage({id: 'poll.queued', defaultMessage: 'Your vote is queued'}),
    ].filter(Boolean).join(' · ');
}

export default function PollFooter({roomId, message, tally}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [isConfirming, setIsConfirming] = useState(false);
    const endLabel = intl.formatMessage({id: 'poll.end', defaultMessage: 'End poll'});
    const fallbackText = intl.formatMessage({id: 'poll.end.fallback', defaultMessage: 'The poll has ended.'});

    return (
        <View style={styles.footer}>
            <Text
                variant='caption'
                color='secondaryText'
                style={styles.status}
            >
                {formatStatus(intl, tally, message.hasAllRelations)}
            </Text>
            {tally.canEnd && (
                <Button
                    variant='link'
                    size='compact'
                    label={endLabel}
                    onPress={() => setIsConfirming(true)}
                    style={styles.button}
                />
            )}
            {isConfirming && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'poll.end.title', defaultMessage: 'End this poll?'})}
                    message={intl.formatMessage({id: 'poll.end.message', defaultMessage: 'Everyone will see the results, and nobody can vote any more.'})}
                    confirmLabel={endLabel}
                    onConfirm={() => endPoll(session, roomId, message.key, fallbackText)}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </View>
    );
}
