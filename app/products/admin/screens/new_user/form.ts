import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {createUserBodySchema, displayNameSchema, emailSchema, newPasswordSchema} from '@chancery/protocol/account_api';

import type {CreateUserBody} from '@chancery/protocol/account_api';

const profileSchema = z.object({displayName: displayNameSchema.min(1), username: createUserBodySchema.shape.username});
const optionalEmailSchema = z.union([z.string().trim().length(0), emailSchema]);

const formSchema = z.discriminatedUnion('signInMethod', [
    profileSchema.extend({signInMethod: z.literal('code'), email: emailSchema, password: z.string()}),
    profileSchema.extend({signInMethod: z.literal('password'), email: optionalEmailSchema, password: newPasswordSchema}),
]);

export type NewUserValues = z.output<typeof formSchema>;

export function useNewUserForm(signInMethod: NewUserValues['signInMethod']) {
    const defaultValues = {displayName: '', username: '', email: '', password: '', signInMethod};
    return useForm<NewUserValues>({resolver: zodResolver(formSchema), defaultValues});
}

export function toCreateUserBody({signInMethod, email, password, ...profile}: NewUserValues): CreateUserBody {
    return {...profile, email: email || undefined, password: signInMethod === 'password' ? password : undefined};
}
