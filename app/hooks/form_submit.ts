import type {FieldValues, SubmitHandler, UseFormReturn} from 'react-hook-form';

/** Returns the submit function of `form`. It does nothing during a submission, because a field's return key stays enabled. */
export function useFormSubmit<Values extends FieldValues, Output>(
    {formState: {isSubmitting}, handleSubmit}: UseFormReturn<Values, unknown, Output>,
    onValid: SubmitHandler<Output>,
) {
    return async (): Promise<void> => {
        if (!isSubmitting) {
            await handleSubmit(onValid)();
        }
    };
}
