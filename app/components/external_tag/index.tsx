import {useIntl} from 'react-intl';

import Tag from '@components/tag';

export default function ExternalTag() {
    const intl = useIntl();
    return <Tag label={intl.formatMessage({id: 'external_tag.label', defaultMessage: 'External'})} />;
}
