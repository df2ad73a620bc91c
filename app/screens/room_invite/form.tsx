import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {inviteMembers} from '@actions/remote/moderation';
import {MAX_INVITEES_PER_REQUEST} from '@chancery/protocol/limits';
import Banner from '@components/banner';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import PeoplePicker from '@components/people_picker';
import SubmitBar from '@components/submit_bar';
import {useSession} from '@context/session';
import {useScreenExit} from '@hooks/screen_exit';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import GuestCard from './guest_card';

import type {CreatedRoom} from '@typings/rooms';
import type {Person} from '@typings/timeline';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    content: {gap: 12},
});

export default function InviteForm({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation();
    const [selection, setSelection] = useState<Person[]>([]);
    const [isPending, setIsPending] = useState(false);
    const [failures, setFailures] = useState<CreatedRoom['failedInvites']>();
    const isComplete = failures?.length === 0 && selection.length === 0;

    useScreenExit(isComplete, () => navigation.goBack());

    const changeSelection = (people: Person[]) => {
        setSelection(people);
        setFailures(undefined);
    };

    const sendInvites = async () => {
        const userIds = selection.map(({userId}) => userId);
        setIsPending(true);
        const failedInvites = await inviteMembers(session, roomId, userIds);
        const invitedUserIds = userIds.filter((userId) => !failedInvites.some((invite) => invite.userId === userId));
        setSelection((people) => people.filter(({userId}) => !invitedUserIds.includes(userId)));
        setFailures(failedInvites);
        setIsPending(false);
    };

    return (
        <>
            <FormScrollView contentStyle={styles.content}>
                {failures?.map(({userId, error}) => (
                    <Banner
                        key={userId}
                        tone='error'
                        message={intl.formatMessage(
                            {id: 'room_invite.failure', defaultMessage: "{userId} wasn't invited. {reason}"},
                            {userId, reason: intl.formatMessage(ERROR_MESSAGES[error.code])},
                        )}
                    />
                ))}
                <GuestCard roomId={roomId} />
                <PeoplePicker
                    title={intl.formatMessage({id: 'room_invite.picker', defaultMessage: 'Find a colleague, or enter a full user ID'})}
                    selection={selection}
                    maxCount={MAX_INVITEES_PER_REQUEST}
                    autoFocus={true}
                    onChange={changeSelection}
                />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage(
                    {id: 'room_invite.submit', defaultMessage: '{count, plural, =0 {Invite} one {Invite # person} other {Invite # people}}'},
                    {count: selection.length},
                )}
                isLoading={isPending}
                disabled={selection.length === 0}
                onPress={sendInvites}
            />
            <DiscardGuard hasUnsavedInput={selection.length > 0} />
        </>
    );
}
