import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {z} from 'zod';

import {signInWithPassword} from '@actions/remote/session';
import FormTextField from '@components/form_text_field';
import PasswordField from '@components/password_field';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import FormLayout from './form_layout';

type Props = {
    userId?: string;
    autoFocus: boolean;
};

const formSchema = z.object({username: z.string().trim().min(1), password: z.string().min(1)});

export default function PasswordForm({userId, autoFocus}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const {run, isPending, errorMessage} = useAction(signInWithPassword);
    const form = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: {username: userId ?? '', password: ''},
    });

    const submitForm = useFormSubmit(form, ({username, password}) => run(runtime, username, password));

    return (
        <FormLayout
            submitLabel={intl.formatMessage(SIGN_IN_MESSAGES.submit)}
            isPending={isPending}
            errorMessage={errorMessage}
            onSubmit={submitForm}
        >
            <FormTextField
                control={form.control}
                name='username'
                label={intl.formatMessage({id: 'sign_in.username', defaultMessage: 'Username'})}
                invalidMessage={intl.formatMessage({id: 'sign_in.username.invalid', defaultMessage: 'Enter your username.'})}
                readOnly={userId !== undefined}
                autoCapitalize='none'
                autoComplete='username'
                autoCorrect={false}
                autoFocus={autoFocus && userId === undefined}
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name='password'
                label={intl.formatMessage(SIGN_IN_MESSAGES.password)}
                invalidMessage={intl.formatMessage(SIGN_IN_MESSAGES.missingPassword)}
                autoComplete='current-password'
                enterKeyHint='go'
                onSubmitEditing={() => submitForm()}
            />
        </FormLayout>
    );
}
