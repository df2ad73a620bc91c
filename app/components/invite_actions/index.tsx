import {NavigationContainerRefContext} from '@react-navigation/native';
import {use} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {acceptInvite, leaveRoom} from '@actions/remote/rooms';
import Banner from '@components/banner';
import Button from '@components/button';
import JoinProgress from '@components/join_progress';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

type Props = {
    roomId: string;

    /** Not called if the person has opened another screen during the join, which can take minutes. */
    onAccepted?: () => void;
    onDeclined?: () => void;
    style?: StyleProp<ViewStyle>;
};

const styles = StyleSheet.create({
    container: {gap: 8},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {flexGrow: 1},
});

export default function InviteActions({roomId, onAccepted, onDeclined, style}: Props) {
    const intl = useIntl();
    const session = useSession();
    const container = use(NavigationContainerRefContext);
    const acceptAction = useAction(acceptInvite);
    const declineAction = useAction(leaveRoom);
    const errorMessage = acceptAction.errorMessage ?? declineAction.errorMessage;

    const handleAccept = async () => {
        declineAction.clearError();
        const routeKey = container?.getCurrentRoute()?.key;
        const {error} = await acceptAction.run(session, roomId);
        if (!error && container?.getCurrentRoute()?.key === routeKey) {
            onAccepted?.();
        }
    };

    const handleDecline = async () => {
        acceptAction.clearError();
        const {error} = await declineAction.run(session, roomId);
        if (!error) {
            onDeclined?.();
        }
    };

    return (
        <View style={[styles.container, style]}>
            <View style={styles.buttons}>
                <Button
                    variant='secondary'
                    size='compact'
                    label={intl.formatMessage({id: 'invite.decline', defaultMessage: 'Decline'})}
                    isLoading={declineAction.isPending}
                    disabled={acceptAction.isPending}
                    onPress={handleDecline}
                    style={styles.button}
                />
                <Button
                    size='compact'
                    label={intl.formatMessage({id: 'invite.accept', defaultMessage: 'Accept'})}
                    isLoading={acceptAction.isPending}
                    disabled={declineAction.isPending}
                    onPress={handleAccept}
                    style={styles.button}
                />
            </View>
            <JoinProgress isJoining={acceptAction.isPending} />
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </View>
    );
}
