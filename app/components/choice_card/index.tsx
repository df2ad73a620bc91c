import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Card from '@components/card';
import ConfirmationDialog, {type Confirmation} from '@components/confirmation_dialog';
import OptionRow, {type OptionContent} from '@components/option_row';
import RadioRow from '@components/radio_row';
import Text from '@components/text';
import {useAction} from '@hooks/action';

import type {ActionResult} from '@utils/errors';

export type Choice<Value> = OptionContent & {
    value: Value;

    /** Shown before the choice is saved. */
    confirmation?: Confirmation;
};

type Props<Value> = {
    title: string;
    choices: Array<Choice<Value>>;
    value: Value;

    /** Shows only the current choice. `note` should then say why. */
    isReadOnly?: boolean;
    note?: string;
    onChange: (value: Value) => Promise<ActionResult>;
};

const styles = StyleSheet.create({
    section: {gap: 8},
});

/** A radio group that saves each choice at once. If that fails, it shows the error and the saved choice. */
export default function ChoiceCard<Value extends string>({title, choices, value, isReadOnly = false, note, onChange}: Props<Value>) {
    const {run, isPending, errorMessage, clearError} = useAction(onChange);
    const [requestedValue, setRequestedValue] = useState(value);
    const [confirmation, setConfirmation] = useState<Confirmation>();

    const selectChoice = (choice: Choice<Value>) => {
        if (isPending || choice.value === value) {
            return;
        }
        clearError();
        setRequestedValue(choice.value);
        setConfirmation(choice.confirmation);
        if (!choice.confirmation) {
            void run(choice.value);
        }
    };

    const renderChoice = (choice: Choice<Value>) => {
        const content = {label: choice.label, description: choice.description, icon: choice.icon};
        if (isReadOnly) {
            return choice.value === value && (
                <OptionRow
                    key={choice.value}
                    {...content}
                />
            );
        }
        return (
            <RadioRow
                key={choice.value}
                {...content}
                isSelected={choice.value === (isPending ? requestedValue : value)}
                onSelect={() => selectChoice(choice)}
            />
        );
    };

    return (
        <View
            aria-busy={isPending}
            style={styles.section}
        >
            <Card
                role={isReadOnly ? undefined : 'radiogroup'}
                title={title}
            >
                {choices.map(renderChoice)}
            </Card>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            {note !== undefined && (
                <Text
                    variant='secondary'
                    color='secondaryText'
                >
                    {note}
                </Text>
            )}
            {confirmation && (
                <ConfirmationDialog
                    {...confirmation}
                    onConfirm={() => onChange(requestedValue)}
                    onClose={() => setConfirmation(undefined)}
                />
            )}
        </View>
    );
}
