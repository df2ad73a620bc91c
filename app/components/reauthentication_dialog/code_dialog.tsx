import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {z} from 'zod';

import {confirmWithCode, requestConfirmationCode} from '@actions/remote/reauthentication';
import {codeSchema} from '@chancery/protocol/sign_in_api';
import Banner from '@components/banner';
import Button from '@components/button';
import CodeField from '@components/code_field';
import Dialog from '@components/dialog';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import {MESSAGES} from './messages';

import type {ReauthenticationPrompt} from '@typings/reauthentication';

type Props = {
    prompt: ReauthenticationPrompt;
};

const formSchema = z.object({code: codeSchema});

export default function CodeDialog({prompt}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [sentCount, setSentCount] = useState(0);
    const codeRequest = useAction(requestConfirmationCode);
    const confirmation = useAction(confirmWithCode);
    const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
    const submitForm = useFormSubmit(form, ({code}) => confirmation.run(prompt, code));

    const sendCode = async () => {
        confirmation.clearError();
        if (!(await codeRequest.run(session)).error) {
            setSentCount(sentCount + 1);
        }
    };
    const sendAction = {
        label: intl.formatMessage(sentCount > 0 ? SIGN_IN_MESSAGES.sendNewCode : SIGN_IN_MESSAGES.sendCode),
        isLoading: codeRequest.isPending,
        onPress: () => void sendCode(),
    };
    const confirmAction = {
        label: intl.formatMessage(MESSAGES.confirm),
        isLoading: confirmation.isPending,
        onPress: () => void submitForm(),
    };

    return (
        <Dialog
            title={intl.formatMessage(MESSAGES.title)}
            message={intl.formatMessage(
                {id: 'reauthentication.code.message', defaultMessage: '{sentCount, plural, =0 {To continue, you need a code. We will send it to your e-mail address.} =1 {Enter the code that we sent to your e-mail address.} other {We sent a new code to your e-mail address. Enter that one.}}'},
                {sentCount},
            )}
            action={sentCount > 0 ? confirmAction : sendAction}
            onClose={prompt.cancel}
        >
            {sentCount > 0 && (
                <>
                    <CodeField
                        control={form.control}
                        name='code'
                        error={confirmation.errorMessage}
                        autoFocus={true}
                        onSubmitEditing={() => submitForm()}
                    />
                    <Button
                        {...sendAction}
                        variant='link'
                        size='compact'
                    />
                </>
            )}
            {codeRequest.errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={codeRequest.errorMessage}
                />
            )}
        </Dialog>
    );
}
