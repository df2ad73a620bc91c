import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import {fetchCanInviteGuests} from '@actions/remote/guests';
import Card from '@components/card';
import LinkRow from '@components/link_row';
import {useSession} from '@context/session';
import {useRemoteQuery} from '@hooks/remote_query';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

/** Shows only while the organisation allows guests. */
export default function GuestCard({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {data: canInviteGuests} = useRemoteQuery(['can_invite_guests'], () => fetchCanInviteGuests(session), {staleTime: 0});

    return canInviteGuests && (
        <Card>
            <LinkRow
                icon='email-plus-outline'
                label={intl.formatMessage({id: 'room_invite.guest', defaultMessage: 'Invite a guest by e-mail'})}
                description={intl.formatMessage({id: 'room_invite.guest.description', defaultMessage: 'For a client or supplier without an account'})}
                onPress={() => navigation.navigate('GuestInvite', {roomId})}
            />
        </Card>
    );
}
