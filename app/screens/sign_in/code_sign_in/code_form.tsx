import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {requestSignInCode, signInWithCode} from '@actions/remote/session';
import {codeLoginSchema, type CodeLogin} from '@chancery/protocol/sign_in_api';
import Banner from '@components/banner';
import Button from '@components/button';
import CodeField from '@components/code_field';
import FormTextField from '@components/form_text_field';
import {useRuntime} from '@context/runtime';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import FormLayout from '../form_layout';

type Props = {
    initialEmail?: string;
    onNewPasswordRequired: (login: CodeLogin) => void;
};

const formSchema = codeLoginSchema.pick({email: true, code: true});

export default function CodeForm({initialEmail = '', onNewPasswordRequired}: Props) {
    const intl = useIntl();
    const runtime = useRuntime();
    const [recipient, setRecipient] = useState<string>();
    const codeRequest = useAction(requestSignInCode);
    const login = useAction(signInWithCode);
    const form = useForm({resolver: zodResolver(formSchema), defaultValues: {email: initialEmail, code: ''}});

    const sendCode = async () => {
        if (!await form.trigger('email', {shouldFocus: true})) {
            return;
        }
        const email = form.getValues('email').trim();
        login.clearError();
        setRecipient(undefined);
        if (!(await codeRequest.run(runtime, email)).error) {
            setRecipient(email);
            form.resetField('code');
            form.setFocus('code');
        }
    };

    const submitForm = useFormSubmit(form, async (values) => {
        codeRequest.clearError();
        if ((await login.run(runtime, values)).error?.code === 'new_password_required') {
            onNewPasswordRequired(values);
        }
    });

    return (
        <FormLayout
            submitLabel={intl.formatMessage(SIGN_IN_MESSAGES.submit)}
            isPending={login.isPending}
            errorMessage={login.errorMessage ?? codeRequest.errorMessage}
            onSubmit={submitForm}
        >
            <FormTextField
                control={form.control}
                name='email'
                label={intl.formatMessage({id: 'code_sign_in.email', defaultMessage: 'E-mail address'})}
                invalidMessage={intl.formatMessage({id: 'code_sign_in.email.invalid', defaultMessage: 'Enter an address such as name@example.org.'})}
                autoCapitalize='none'
                autoComplete='email'
                autoCorrect={false}
                autoFocus={true}
                inputMode='email'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => form.setFocus('code')}
            />
            <Button
                variant='secondary'
                label={intl.formatMessage(recipient === undefined ? SIGN_IN_MESSAGES.sendCode : SIGN_IN_MESSAGES.sendNewCode)}
                isLoading={codeRequest.isPending}
                onPress={sendCode}
            />
            {recipient !== undefined && (
                <Banner message={intl.formatMessage({id: 'code_sign_in.sent', defaultMessage: 'If {recipient} can sign in with a code, one is on its way. If none arrives, ask your administrator.'}, {recipient})} />
            )}
            <CodeField
                control={form.control}
                name='code'
                hint={intl.formatMessage({id: 'code_sign_in.code.hint', defaultMessage: 'Use the code in the latest e-mail from Chancery.'})}
                onSubmitEditing={() => submitForm()}
            />
        </FormLayout>
    );
}
