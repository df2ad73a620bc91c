import {useIntl} from 'react-intl';

import {setMicrophoneMuted} from '@calls/actions';
import {useSession} from '@context/session';

import RoundButton from './round_button';

type Props = {
    isMuted: boolean;
    hasCaption?: boolean;
};

export default function MuteButton({isMuted, hasCaption = false}: Props) {
    const intl = useIntl();
    const session = useSession();
    const label = isMuted ? intl.formatMessage({id: 'calls.unmute', defaultMessage: 'Unmute'}) : intl.formatMessage({id: 'calls.mute', defaultMessage: 'Mute'});

    return (
        <RoundButton
            icon={isMuted ? 'microphone-off' : 'microphone'}
            label={label}
            caption={hasCaption ? label : undefined}
            tone={isMuted ? 'selected' : 'neutral'}
            onPress={() => setMicrophoneMuted(session, !isMuted)}
        />
    );
}
