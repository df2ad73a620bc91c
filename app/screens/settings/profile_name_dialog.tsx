import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {z} from 'zod';

import {changeDisplayName} from '@actions/remote/users';
import {displayNameSchema} from '@chancery/protocol/account_api';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import Dialog from '@components/dialog';
import FormTextField from '@components/form_text_field';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';

type Props = {
    currentName: string;
    onSaved: () => Promise<unknown>;
    onClose: () => void;
};

const formSchema = z.object({name: displayNameSchema.min(1)});

export default function ProfileNameDialog({currentName, onSaved, onClose}: Props) {
    const intl = useIntl();
    const session = useSession();
    const form = useForm({resolver: zodResolver(formSchema), defaultValues: {name: currentName}});
    const {run, errorMessage} = useAction(changeDisplayName);

    const submitForm = useFormSubmit(form, async ({name}) => {
        const {error} = await run(session, name);
        if (!error) {
            await onSaved();
            onClose();
        }
    });

    return (
        <Dialog
            title={intl.formatMessage({id: 'profile_name.title', defaultMessage: 'Your name'})}
            action={{
                label: intl.formatMessage({id: 'profile_name.save', defaultMessage: 'Save'}),
                isLoading: form.formState.isSubmitting,
                onPress: () => void submitForm(),
            }}
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name='name'
                label={intl.formatMessage({id: 'profile_name.label', defaultMessage: 'Name'})}
                hint={intl.formatMessage({id: 'profile_name.hint', defaultMessage: 'Everyone in your conversations sees it.'})}
                invalidMessage={intl.formatMessage({id: 'profile_name.invalid', defaultMessage: 'Enter a name of up to {length} characters.'}, {length: MAX_DISPLAY_NAME_LENGTH})}
                error={errorMessage}
                autoComplete='name'
                autoFocus={true}
                enterKeyHint='done'
                onSubmitEditing={() => submitForm()}
            />
        </Dialog>
    );
}
