import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {changePin} from '@actions/local/message_changes';
import EmptyState from '@components/empty_state';
import ListCell from '@components/list_cell';
import LoadingState from '@components/loading_state';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useLiveQuery} from '@hooks/live_query';
import {observePins} from '@queries/pins';
import ErrorBanner from '@screens/room/timeline/error_banner';

import PinRow from './pin_row';

type Props = {
    roomId: string;
    canUnpin: boolean;
    onSelect: (messageId: string) => void;
};

export default function PinList({roomId, canUnpin, onSelect}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {data: pins} = useLiveQuery(useMemo(() => observePins(session, roomId), [session, roomId]));
    const {run, errorMessage, clearError} = useAction(changePin);
    if (!pins) {
        return <LoadingState />;
    }
    if (pins.length === 0) {
        return (
            <EmptyState
                icon='pin-outline'
                title={intl.formatMessage({id: 'pins.empty.title', defaultMessage: 'No pinned messages'})}
                description={intl.formatMessage({id: 'pins.empty.description', defaultMessage: "Moderators can choose Pin in a message's options to keep it here for everyone."})}
            />
        );
    }

    return (
        <>
            <FlashList
                data={pins}
                keyExtractor={(pin) => pin.key}
                renderItem={({item: pin}) => (
                    <PinRow
                        roomId={roomId}
                        pin={pin}
                        onPress={() => onSelect(pin.key)}
                        onUnpin={canUnpin ? () => run(session, roomId, {messageId: pin.key, isPinned: false}) : undefined}
                    />
                )}
                CellRendererComponent={ListCell}
            />
            <ErrorBanner
                message={errorMessage}
                onClose={clearError}
            />
        </>
    );
}
