import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';

import TextField, {type TextFieldProps} from '@components/text_field';

type Props<Values extends FieldValues> = Omit<TextFieldProps, 'onBlur' | 'onChangeText' | 'ref' | 'value'> & {
    control: Control<Values>;
    name: FieldPathByValue<Values, string>;

    /** Shown while the value fails the form's schema, in place of `error`. */
    invalidMessage: string;
};

/** A `TextField` bound to a react-hook-form field. */
export default function FormTextField<Values extends FieldValues>({control, name, invalidMessage, error, ...props}: Props<Values>) {
    const {field, fieldState} = useController({control, name});
    return (
        <TextField
            {...props}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.invalid ? invalidMessage : error}
        />
    );
}
