import {useController} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '@chancery/protocol/account_api';
import Card from '@components/card';
import PasswordField from '@components/password_field';
import RadioRow from '@components/radio_row';

import type {useNewUserForm} from './form';
import type {SignInMethods} from '@chancery/protocol/admin_api';

type Props = {
    form: ReturnType<typeof useNewUserForm>;
    methods: SignInMethods;
    onSubmit: () => void;
};

const PASSWORD_LIMITS = {minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH};

export default function SignInFields({form: {control}, methods, onSubmit}: Props) {
    const intl = useIntl();
    const {field} = useController({control, name: 'signInMethod'});
    const unavailableText = intl.formatMessage({id: 'admin.new_user.method.unavailable', defaultMessage: 'Not set up on this server'});

    return (
        <>
            <Card
                role='radiogroup'
                title={intl.formatMessage({id: 'admin.new_user.method', defaultMessage: 'How they sign in'})}
            >
                <RadioRow
                    icon='email-outline'
                    label={intl.formatMessage({id: 'admin.new_user.code', defaultMessage: 'E-mailed code'})}
                    description={methods.code ? intl.formatMessage({id: 'admin.new_user.code.description', defaultMessage: 'They get instructions and a first code now'}) : unavailableText}
                    disabled={!methods.code}
                    isSelected={field.value === 'code'}
                    onSelect={() => field.onChange('code')}
                />
                <RadioRow
                    icon='form-textbox-password'
                    label={intl.formatMessage({id: 'admin.new_user.password', defaultMessage: 'Password'})}
                    description={methods.password ? intl.formatMessage({id: 'admin.new_user.password.description', defaultMessage: 'You set the first one and pass it on'}) : unavailableText}
                    disabled={!methods.password}
                    isSelected={field.value === 'password'}
                    onSelect={() => field.onChange('password')}
                />
            </Card>
            {field.value === 'password' && (
                <PasswordField
                    control={control}
                    name='password'
                    label={intl.formatMessage({id: 'admin.new_user.first_password', defaultMessage: 'First password'})}
                    hint={intl.formatMessage({id: 'admin.new_user.first_password.hint', defaultMessage: 'At least {minLength, number} characters. Ask them to change it in Settings.'}, PASSWORD_LIMITS)}
                    invalidMessage={intl.formatMessage({id: 'admin.new_user.first_password.invalid', defaultMessage: 'Use {minLength, number} to {maxLength, number} characters.'}, PASSWORD_LIMITS)}
                    autoComplete='new-password'
                    enterKeyHint='go'
                    onSubmitEditing={() => onSubmit()}
                />
            )}
        </>
    );
}
