import {useEffect} from 'react';
import {useIntl} from 'react-intl';

import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from '@chancery/protocol/account_api';
import PasswordField from '@components/password_field';

import type {useNewPasswordForm} from './form';

type Props = {
    form: ReturnType<typeof useNewPasswordForm>;
    onSubmit: () => void;
};

export default function NewPasswordFields({form: {control, setFocus}, onSubmit}: Props) {
    const intl = useIntl();
    const limits = {minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH};
    useEffect(() => setFocus('newPassword'), [setFocus]);

    return (
        <>
            <PasswordField
                control={control}
                name='newPassword'
                label={intl.formatMessage({id: 'new_password.label', defaultMessage: 'New password'})}
                hint={intl.formatMessage({id: 'new_password.hint', defaultMessage: 'At least {minLength, number} characters. Several words make a strong password.'}, limits)}
                invalidMessage={intl.formatMessage({id: 'new_password.invalid', defaultMessage: 'Use {minLength, number} to {maxLength, number} characters.'}, limits)}
                autoComplete='new-password'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => setFocus('repeatedPassword')}
            />
            <PasswordField
                control={control}
                name='repeatedPassword'
                label={intl.formatMessage({id: 'new_password.repeat', defaultMessage: 'Repeat new password'})}
                invalidMessage={intl.formatMessage({id: 'new_password.repeat.invalid', defaultMessage: "The passwords don't match."})}
                autoComplete='new-password'
                enterKeyHint='go'
                onSubmitEditing={() => onSubmit()}
            />
        </>
    );
}
