import {useIntl} from 'react-intl';

import {signInWithCode} from '@actions/remote/session';
import NewPasswordFields from '@components/new_password_fields';
import {useNewPasswordForm} from '@components/new_password_fields/form';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';

import FormLayout from '../form_layout';

import type {CodeLogin} from '@chancery/protocol/sign_in_api';

type Props = {
    login: CodeLogin;
};

export default function NewPasswordForm({login}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const form = useNewPasswordForm();
    const {run, isPending, errorMessage} = useAction(signInWithCode);

    const submitForm = useFormSubmit(form, ({newPassword}) => run(runtime, {...login, new_password: newPassword}));

    return (
        <FormLayout
            submitLabel={intl.formatMessage({id: 'code_sign_in.new_password.submit', defaultMessage: 'Save and sign in'})}
            isPending={isPending}
            errorMessage={errorMessage}
            onSubmit={submitForm}
        >
            <NewPasswordFields
                form={form}
                onSubmit={submitForm}
            />
        </FormLayout>
    );
}
