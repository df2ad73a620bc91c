import {useIntl} from 'react-intl';

import {hangUpCall} from '@calls/actions';
import {useSession} from '@context/session';

import RoundButton from './round_button';

type Props = {
    hasCaption?: boolean;
};

export default function HangUpButton({hasCaption = false}: Props) {
    const session = useSession();
    const label = useIntl().formatMessage({id: 'calls.hang_up', defaultMessage: 'Hang up'});
    return (
        <RoundButton
            icon='phone-hangup'
            label={label}
            caption={hasCaption ? label : undefined}
            tone='danger'
            onPress={() => hangUpCall(session)}
        />
    );
}
