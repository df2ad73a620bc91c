import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeModeratedRequestCount} from '@queries/room_members';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    banner: {marginHorizontal: 8, marginTop: 8},
});

/** Tells a moderator that people have asked to join. */
export default function RequestsBanner({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {data: count = 0} = useLiveQuery(useMemo(() => observeModeratedRequestCount(session, roomId), [session, roomId]));

    return count > 0 && (
        <Banner
            icon='account-question-outline'
            message={intl.formatMessage({id: 'room.requests', defaultMessage: '{count, plural, one {# person asks} other {# people ask}} to join'}, {count})}
            action={{
                label: intl.formatMessage({id: 'room.requests.review', defaultMessage: 'Review'}),
                onPress: () => navigation.navigate('RoomRequests', {roomId}),
            }}
            style={styles.banner}
        />
    );
}
