import {defineMessages, useIntl} from 'react-intl';

import Icon, {type IconName} from '@components/icon';

import type {ThemeColor} from '@constants/theme';
import type {SendState} from '@typings/timeline';

type Props = {
    state: SendState;
    color: ThemeColor;
};

const ICONS: Record<SendState, IconName> = {queued: 'clock-outline', sending: 'progress-upload', sent: 'check', failed: 'alert-circle'};

const LABELS = defineMessages<SendState>({
    queued: {id: 'send_state.queued', defaultMessage: 'Queued'},
    sending: {id: 'send_state.sending', defaultMessage: 'Sending'},
    sent: {id: 'send_state.sent', defaultMessage: 'Sent'},
    failed: {id: 'send_state.failed', defaultMessage: 'Failed'},
});

export default function SendStateIcon({state, color}: Props) {
    const intl = useIntl();
    return (
        <Icon
            name={ICONS[state]}
            size={14}
            color={color}
            label={intl.formatMessage(LABELS[state])}
        />
    );
}
