import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {leaveRoom} from '@actions/remote/rooms';
import Banner from '@components/banner';
import Button from '@components/button';
import EmptyState from '@components/empty_state';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

type Props = {
    roomId: string;
    onWithdrawn: () => void;
};

const styles = StyleSheet.create({
    banner: {width: '100%', maxWidth: 480},
});

export default function PendingRequest({roomId, onWithdrawn}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(leaveRoom);

    const withdrawRequest = async () => {
        const {error} = await run(session, roomId);
        if (!error) {
            onWithdrawn();
        }
    };

    return (
        <EmptyState
            icon='account-clock-outline'
            title={intl.formatMessage({id: 'room.pending_request.title', defaultMessage: 'Request sent'})}
            description={intl.formatMessage({id: 'room.pending_request.description', defaultMessage: "You'll get an invitation when someone in the room approves it."})}
        >
            <Button
                variant='secondary'
                label={intl.formatMessage({id: 'room.pending_request.withdraw', defaultMessage: 'Withdraw request'})}
                isLoading={isPending}
                onPress={withdrawRequest}
            />
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                    style={styles.banner}
                />
            )}
        </EmptyState>
    );
}
