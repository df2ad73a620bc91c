import {useState, type ComponentProps} from 'react';
import {useIntl} from 'react-intl';

import FormTextField from '@components/form_text_field';
import IconButton from '@components/icon_button';

import type {FieldValues} from 'react-hook-form';

export default function PasswordField<Values extends FieldValues>(props: ComponentProps<typeof FormTextField<Values>>) {
    const intl = useIntl();
    const [isRevealed, setIsRevealed] = useState(false);
    const toggleLabel = isRevealed ?
            intl.formatMessage({id: 'password_field.hide', defaultMessage: 'Hide password'}) :
            intl.formatMessage({id: 'password_field.show', defaultMessage: 'Show password'});

    return (
        <FormTextField
            {...props}
            secureTextEntry={!isRevealed}
            autoCapitalize='none'
            autoCorrect={false}
            trailing={(
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    variant='muted'
                    label={toggleLabel}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            )}
        />
    );
}
