import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {newPasswordSchema} from '@chancery/protocol/account_api';

const formSchema = z.object({newPassword: newPasswordSchema, repeatedPassword: z.string()}).
    refine(({newPassword, repeatedPassword}) => newPassword === repeatedPassword, {path: ['repeatedPassword']});

export function useNewPasswordForm() {
    return useForm({resolver: zodResolver(formSchema), defaultValues: {newPassword: '', repeatedPassword: ''}});
}
