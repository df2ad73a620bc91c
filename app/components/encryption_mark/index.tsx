import {useIntl} from 'react-intl';

import Icon from '@components/icon';

export default function EncryptionMark() {
    const intl = useIntl();
    return (
        <Icon
            name='lock'
            size={14}
            label={intl.formatMessage({id: 'encryption_mark.label', defaultMessage: 'Encrypted'})}
        />
    );
}
