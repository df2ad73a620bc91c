import {useIntl} from 'react-intl';

import {startCall} from '@calls/actions';
import {useOngoingCallRoomId} from '@calls/hooks';
import {CALL_KINDS} from '@calls/messages';
import IconButton from '@components/icon_button';
import {useSession} from '@context/session';

type Props = {
    roomId: string;
};

const BUTTONS = [{kind: 'voice', icon: 'phone-outline'}, {kind: 'video', icon: 'video-outline'}] as const;

export default function CallButtons({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const isInCall = useOngoingCallRoomId() !== undefined;

    return BUTTONS.map(({kind, icon}) => (
        <IconButton
            key={kind}
            icon={icon}
            label={intl.formatMessage(CALL_KINDS[kind])}
            disabled={isInCall}
            onPress={() => startCall(session, roomId, kind)}
        />
    ));
}
