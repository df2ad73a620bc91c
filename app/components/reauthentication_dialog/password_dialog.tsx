import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {z} from 'zod';

import {confirmWithPassword} from '@actions/remote/reauthentication';
import Dialog from '@components/dialog';
import PasswordField from '@components/password_field';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import {MESSAGES} from './messages';

import type {ReauthenticationPrompt} from '@typings/reauthentication';

type Props = {
    prompt: ReauthenticationPrompt;
};

const formSchema = z.object({password: z.string().min(1)});

export default function PasswordDialog({prompt}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(confirmWithPassword);
    const form = useForm({resolver: zodResolver(formSchema), defaultValues: {password: ''}});
    const submitForm = useFormSubmit(form, ({password}) => run(session, prompt, password));

    return (
        <Dialog
            title={intl.formatMessage(MESSAGES.title)}
            message={intl.formatMessage({id: 'reauthentication.password.message', defaultMessage: 'To continue, enter the password that you currently sign in with.'})}
            action={{label: intl.formatMessage(MESSAGES.confirm), isLoading: isPending, onPress: () => void submitForm()}}
            onClose={prompt.cancel}
        >
            <PasswordField
                control={form.control}
                name='password'
                label={intl.formatMessage(SIGN_IN_MESSAGES.password)}
                invalidMessage={intl.formatMessage(SIGN_IN_MESSAGES.missingPassword)}
                error={errorMessage}
                autoComplete='current-password'
                autoFocus={true}
                enterKeyHint='go'
                onSubmitEditing={() => submitForm()}
            />
        </Dialog>
    );
}
