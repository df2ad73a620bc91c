import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import Banner from '@components/banner';
import BottomBar from '@components/bottom_bar';

import SuccessorBanner from './successor_banner';

import type {RoomSuccessor} from '@queries/room_successor';

type Props = {
    successor: RoomSuccessor | undefined;
};

const styles = StyleSheet.create({
    banner: {margin: 8},
});

/** Replaces the composer in a room that has a successor, or whose power levels do not let the account send messages. */
export default function ReadOnlyBar({successor}: Props) {
    const intl = useIntl();
    return (
        <BottomBar>
            {successor ? <SuccessorBanner successor={successor} /> : (
                <Banner
                    message={intl.formatMessage({id: 'room.read_only', defaultMessage: 'You can read this room, but not write in it.'})}
                    style={styles.banner}
                />
            )}
        </BottomBar>
    );
}
