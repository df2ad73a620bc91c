import {useWatch} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {ADMIN_MESSAGES} from '@admin/messages';
import {buildUserId, getServerName} from '@chancery/protocol/identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';
import FormTextField from '@components/form_text_field';
import {useSession} from '@context/session';

import type {useNewUserForm} from './form';

type Props = {
    form: ReturnType<typeof useNewUserForm>;
    usernameError?: string;
    emailError?: string;
};

const LITERAL_INPUT_PROPS = {autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false} as const;

export default function ProfileFields({form: {control, setFocus}, usernameError, emailError}: Props) {
    const intl = useIntl();
    const {account} = useSession();
    const username = useWatch({control, name: 'username'}).trim().toLowerCase();
    const userId = buildUserId(username || '…', getServerName(account.userId));

    return (
        <>
            <FormTextField
                control={control}
                name='displayName'
                label={intl.formatMessage({id: 'admin.new_user.name', defaultMessage: 'Full name'})}
                invalidMessage={intl.formatMessage({id: 'admin.new_user.name.invalid', defaultMessage: 'Enter a name of up to {maxLength, number} characters.'}, {maxLength: MAX_DISPLAY_NAME_LENGTH})}
                autoCapitalize='words'
                autoComplete='off'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => setFocus('username')}
            />
            <FormTextField
                {...LITERAL_INPUT_PROPS}
                control={control}
                name='username'
                label={intl.formatMessage({id: 'admin.new_user.username', defaultMessage: 'Username'})}
                hint={intl.formatMessage({id: 'admin.new_user.username.hint', defaultMessage: "The user ID will be {userId}. It can't be changed."}, {userId})}
                invalidMessage={intl.formatMessage({id: 'admin.new_user.username.invalid', defaultMessage: 'Use the letters a to z, digits, dots, hyphens or underscores.'})}
                error={usernameError}
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => setFocus('email')}
            />
            <FormTextField
                {...LITERAL_INPUT_PROPS}
                control={control}
                name='email'
                label={intl.formatMessage(ADMIN_MESSAGES.email)}
                hint={intl.formatMessage({id: 'admin.new_user.email.hint', defaultMessage: 'Needed for sign-in codes and to reset the login.'})}
                invalidMessage={intl.formatMessage({id: 'admin.new_user.email.invalid', defaultMessage: 'Enter an address such as name@example.org.'})}
                error={emailError}
                inputMode='email'
            />
        </>
    );
}
