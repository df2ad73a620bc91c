import {useState} from 'react';

import {useAction} from './action';

import type {ActionResult} from '@utils/errors';

type Options<Data> = {
    initialValue?: string;
    action: (value: string) => Promise<ActionResult<Data>>;
    onSuccess?: (data: Data) => void;
};

/** The state of a form with one text field, which `action` validates. An edit clears the error. */
export function useSingleFieldForm<Data>({initialValue = '', action, onSuccess}: Options<Data>) {
    const [value, setValue] = useState(initialValue);
    const {run, clearError, ...status} = useAction(action);

    const changeValue = (newValue: string) => {
        setValue(newValue);
        clearError();
    };

    const submitForm = async () => {
        if (status.isPending) {
            return;
        }
        const result = await run(value);
        if (!result.error) {
            onSuccess?.(result.data);
        }
    };

    return {...status, submitForm, fieldProps: {value, onChangeText: changeValue, onSubmitEditing: submitForm}};
}
