import {useState} from 'react';
import {useIntl} from 'react-intl';

import {changePassword} from '@actions/remote/password';
import Card from '@components/card';
import Dialog from '@components/dialog';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import NewPasswordFields from '@components/new_password_fields';
import {useNewPasswordForm} from '@components/new_password_fields/form';
import ScreenFrame from '@components/screen_frame';
import SubmitBar from '@components/submit_bar';
import SwitchRow from '@components/switch_row';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {SIGN_IN_MESSAGES} from '@i18n/sign_in_messages';

import type {MainScreenProps} from '@typings/navigation';

export default function ChangePassword({navigation}: MainScreenProps<'ChangePassword'>) {
    const intl = useIntl();
    const session = useSession();
    const form = useNewPasswordForm();
    const [signsOutOtherDevices, setSignsOutOtherDevices] = useState(false);
    const [isChanged, setIsChanged] = useState(false);
    const {run, isPending, errorMessage} = useAction(changePassword);

    const submitForm = useFormSubmit(form, async ({newPassword}) => {
        const {error} = await run(session, {newPassword, signsOutOtherDevices});
        setIsChanged(!error);
    });

    return (
        <ScreenFrame
            title={intl.formatMessage(SIGN_IN_MESSAGES.changePassword)}
            hasBottomBar={true}
            testID='change_password.screen'
        >
            <FormScrollView>
                <NewPasswordFields
                    form={form}
                    onSubmit={submitForm}
                />
                <Card>
                    <SwitchRow
                        label={intl.formatMessage({id: 'change_password.sign_out_others', defaultMessage: 'Sign out my other devices'})}
                        description={intl.formatMessage({id: 'change_password.sign_out_others.description', defaultMessage: 'Choose this if someone else may know your current password.'})}
                        value={signsOutOtherDevices}
                        onValueChange={setSignsOutOtherDevices}
                    />
                </Card>
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'change_password.submit', defaultMessage: 'Save password'})}
                isLoading={isPending}
                errorMessage={errorMessage}
                onPress={submitForm}
            />
            <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isChanged} />
            {isChanged && (
                <Dialog
                    title={intl.formatMessage({id: 'change_password.done.title', defaultMessage: 'Password changed'})}
                    message={intl.formatMessage({id: 'change_password.done.message', defaultMessage: 'Use the new password the next time you sign in.'})}
                    closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
                    onClose={() => navigation.goBack()}
                />
            )}
        </ScreenFrame>
    );
}
