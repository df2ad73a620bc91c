import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {inviteGuest} from '@actions/remote/guests';
import {guestInviteSchema, isGuestUser} from '@chancery/protocol/guest_api';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import Banner from '@components/banner';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import FormTextField from '@components/form_text_field';
import SubmitBar from '@components/submit_bar';
import Text from '@components/text';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useFormSubmit} from '@hooks/form_submit';

type Props = {
    roomId: string;
};

const styles = StyleSheet.create({
    content: {gap: 16},
});

export default function GuestForm({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [confirmation, setConfirmation] = useState<string>();
    const {run, isPending, errorMessage} = useAction(inviteGuest);
    const form = useForm({resolver: zodResolver(guestInviteSchema), defaultValues: {displayName: '', email: ''}});

    const submitForm = useFormSubmit(form, async (invite) => {
        setConfirmation(undefined);
        const {data} = await run(session, roomId, invite);
        if (data) {
            const values = {email: invite.email, userId: data.userId};
            setConfirmation(isGuestUser(data.userId) ?
                    intl.formatMessage({id: 'guest_invite.sent', defaultMessage: 'Invitation sent to {email}.'}, values) :
                    intl.formatMessage({id: 'guest_invite.colleague', defaultMessage: '{email} belongs to your colleague {userId}, who has been invited in the app.'}, values));
            form.reset();
        }
    });

    return (
        <>
            <FormScrollView contentStyle={styles.content}>
                {confirmation !== undefined && (
                    <Banner
                        icon='email-check-outline'
                        message={confirmation}
                    />
                )}
                {errorMessage !== undefined && (
                    <Banner
                        tone='error'
                        message={errorMessage}
                    />
                )}
                <Text color='secondaryText'>
                    {intl.formatMessage({id: 'guest_invite.explanation', defaultMessage: "Guests sign in with a code sent to their address. They see only the rooms they're invited to, including any history shared with new members."})}
                </Text>
                <FormTextField
                    control={form.control}
                    name='displayName'
                    label={intl.formatMessage({id: 'guest_invite.name', defaultMessage: "Guest's name"})}
                    invalidMessage={intl.formatMessage({id: 'guest_invite.name.invalid', defaultMessage: 'Enter the name that the room will see.'})}
                    maxLength={MAX_DISPLAY_NAME_LENGTH}
                    readOnly={isPending}
                    autoCapitalize='words'
                    autoComplete='off'
                    autoFocus={true}
                    enterKeyHint='next'
                    submitBehavior='submit'
                    onSubmitEditing={() => form.setFocus('email')}
                />
                <FormTextField
                    control={form.control}
                    name='email'
                    label={intl.formatMessage({id: 'guest_invite.email', defaultMessage: "Guest's e-mail address"})}
                    invalidMessage={intl.formatMessage({id: 'guest_invite.email.invalid', defaultMessage: 'Enter one address, such as name@example.org.'})}
                    readOnly={isPending}
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                    inputMode='email'
                    enterKeyHint='send'
                    onSubmitEditing={() => submitForm()}
                />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'guest_invite.submit', defaultMessage: 'Send invitation'})}
                isLoading={isPending}
                onPress={() => submitForm()}
            />
            <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
        </>
    );
}
