import {useIntl} from 'react-intl';

import Banner from '@components/banner';

export default function HistoryLossWarning() {
    const intl = useIntl();
    return (
        <Banner
            tone='error'
            icon='key-alert-outline'
            message={intl.formatMessage({id: 'admin.history_loss', defaultMessage: 'This person has no recovery key, so they will lose their encrypted message history for good. If they can still use a device, ask them to set one up first.'})}
        />
    );
}
