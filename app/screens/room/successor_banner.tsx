import {useNavigation} from '@react-navigation/native';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {joinSuccessor} from '@actions/remote/rooms';
import Banner from '@components/banner';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useOpenScreen} from '@hooks/open_screen';

import type {RoomSuccessor} from '@queries/room_successor';

type Props = {
    successor: RoomSuccessor;
};

const MESSAGES = defineMessages({
    replaced: {id: 'room.successor.replaced', defaultMessage: 'This conversation continues in a new room.'},
    open: {id: 'room.successor.open', defaultMessage: 'Go to new room'},
    joining: {id: 'room.successor.joining', defaultMessage: 'Joining the new room…'},
});

const styles = StyleSheet.create({
    banner: {margin: 8},
});

export default function SuccessorBanner({successor}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation();
    const openScreen = useOpenScreen();
    const {run, isPending, errorMessage} = useAction(joinSuccessor);

    const openSuccessor = async () => {
        const {error} = await run(session, successor);
        if (!error && navigation.isFocused()) {
            openScreen('Room', {roomId: successor.roomId});
        }
    };

    return (
        <Banner
            tone={errorMessage === undefined ? 'info' : 'error'}
            message={errorMessage ?? intl.formatMessage(isPending ? MESSAGES.joining : MESSAGES.replaced)}
            action={isPending ? undefined : {label: intl.formatMessage(MESSAGES.open), onPress: () => void openSuccessor()}}
            style={styles.banner}
        />
    );
}
