import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {createUser} from '@admin/actions/users';
import {useAdminChange} from '@admin/hooks/admin_change';
import Dialog from '@components/dialog';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import SubmitBar from '@components/submit_bar';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import {toCreateUserBody, useNewUserForm, type NewUserValues} from './form';
import ProfileFields from './profile_fields';
import SignInFields from './sign_in_fields';

import type {CreateUserResponse, SignInMethods} from '@chancery/protocol/admin_api';
import type {MainNavigation} from '@typings/navigation';

const OUTCOMES = defineMessages<'failed' | 'password' | 'sent'>({
    sent: {id: 'admin.new_user.sent', defaultMessage: '{userId} has been sent an e-mail with a sign-in code.'},
    failed: {id: 'admin.new_user.failed', defaultMessage: "The e-mail to {userId} couldn't be sent. They can ask for a code on the Sign-in screen."},
    password: {id: 'admin.new_user.pass_on', defaultMessage: 'Give them their user ID, {userId}, and the password.'},
});

export default function NewUserForm({methods}: {methods: SignInMethods}) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const applyChange = useAdminChange();
    const form = useNewUserForm(methods.code ? 'code' : 'password');
    const [createdUser, setCreatedUser] = useState<CreateUserResponse>();
    const {run, isPending, errorCode, errorMessage} = useAction((values: NewUserValues) => {
        return applyChange(createUser(session, toCreateUserBody(values)));
    });
    const usernameError = errorCode === 'username_taken' ? errorMessage : undefined;
    const emailError = errorCode === 'email_taken' ? errorMessage : undefined;

    const submitForm = useFormSubmit(form, async (values) => setCreatedUser((await run(values)).data));

    return (
        <>
            <FormScrollView>
                <ProfileFields
                    form={form}
                    usernameError={usernameError}
                    emailError={emailError}
                />
                <SignInFields
                    form={form}
                    methods={methods}
                    onSubmit={submitForm}
                />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'admin.new_user.submit', defaultMessage: 'Create user'})}
                isLoading={isPending}
                errorMessage={usernameError ?? emailError ? undefined : errorMessage}
                onPress={submitForm}
            />
            <DiscardGuard hasUnsavedInput={form.formState.isDirty && !createdUser} />
            {createdUser && (
                <Dialog
                    title={intl.formatMessage({id: 'admin.new_user.done', defaultMessage: 'User created'})}
                    message={intl.formatMessage(OUTCOMES[createdUser.codeDelivery ?? 'password'], {userId: createdUser.userId})}
                    closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
                    onClose={() => navigation.replace('AdminUser', {userId: createdUser.userId})}
                />
            )}
        </>
    );
}
