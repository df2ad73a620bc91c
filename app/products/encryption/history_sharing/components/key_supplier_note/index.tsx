import {useIntl} from 'react-intl';

import Text from '@components/text';

import type {Person} from '@typings/timeline';

type Props = {
    supplier: Person;
};

export default function KeySupplierNote({supplier}: Props) {
    const intl = useIntl();
    return (
        <Text
            variant='caption'
            color='secondaryText'
        >
            {intl.formatMessage({id: 'key_supplier_note.text', defaultMessage: 'Shared with you by {name}'}, {name: supplier.displayName})}
        </Text>
    );
}
