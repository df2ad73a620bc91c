import {useIntl} from 'react-intl';

import {CODE_LENGTH} from '@chancery/protocol/sign_in_api';
import FormTextField from '@components/form_text_field';

import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof FormTextField<Values>>, 'invalidMessage' | 'label'>;

/** The form field for a mailed code. */
export default function CodeField<Values extends FieldValues>(props: Props<Values>) {
    const intl = useIntl();
    return (
        <FormTextField
            {...props}
            label={intl.formatMessage({id: 'code_field.label', defaultMessage: 'Code'})}
            invalidMessage={intl.formatMessage({id: 'code_field.invalid', defaultMessage: 'Enter the {length} digits from the e-mail.'}, {length: CODE_LENGTH})}
            autoComplete='one-time-code'
            inputMode='numeric'
            enterKeyHint='go'
        />
    );
}
