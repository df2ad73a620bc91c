import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {startCall} from '@calls/actions';
import {useActiveCallMembers, useOngoingCallRoomId} from '@calls/hooks';
import Banner from '@components/banner';
import {useSession} from '@context/session';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    banner: {marginHorizontal: 8, marginTop: 8},
});

/** Joining starts with the camera off, because the banner does not ask. */
export default function GroupCallBanner({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const ongoingCallRoomId = useOngoingCallRoomId();
    const [firstMember, ...otherMembers] = useActiveCallMembers(roomId);
    if (!firstMember || ongoingCallRoomId === roomId) {
        return null;
    }

    const joinAction = {
        label: intl.formatMessage({id: 'calls.join', defaultMessage: 'Join'}),
        onPress: () => void startCall(session, roomId, 'voice'),
    };
    return (
        <Banner
            icon='phone-in-talk-outline'
            message={intl.formatMessage({id: 'calls.join.members', defaultMessage: '{otherCount, plural, =0 {{name} is} one {{name} and # other are} other {{name} and # others are}} in a call'}, {name: firstMember.person.displayName, otherCount: otherMembers.length})}
            action={ongoingCallRoomId === undefined ? joinAction : undefined}
            style={styles.banner}
            testID='calls.join_banner'
        />
    );
}
