import {useFieldArray, useFormContext} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Button from '@components/button';
import FormTextField from '@components/form_text_field';
import IconButton from '@components/icon_button';
import Text from '@components/text';
import {MAX_ANSWER_COUNT, MAX_ANSWER_LENGTH, MIN_ANSWER_COUNT, type NewPollValues} from '@polls/schema';

const styles = StyleSheet.create({
    section: {gap: 8},
    footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8},
    limits: {flexShrink: 1},
});

export default function AnswerFields() {
    const intl = useIntl();
    const {control, setFocus} = useFormContext<NewPollValues>();
    const {fields, append, remove} = useFieldArray({control, name: 'answers'});
    const isFull = fields.length === MAX_ANSWER_COUNT;

    const focusOrAddAnswer = (index: number) => {
        if (index < fields.length) {
            setFocus(`answers.${index}.text`);
        } else if (!isFull) {
            append({text: ''});
        }
    };

    return (
        <View style={styles.section}>
            {fields.map(({id}, index) => (
                <FormTextField
                    key={id}
                    control={control}
                    name={`answers.${index}.text`}
                    label={intl.formatMessage({id: 'new_poll.answer', defaultMessage: 'Answer {number}'}, {number: index + 1})}
                    invalidMessage={intl.formatMessage({id: 'new_poll.answer.invalid', defaultMessage: 'Use at most {max} characters.'}, {max: MAX_ANSWER_LENGTH})}
                    enterKeyHint='next'
                    submitBehavior='submit'
                    onSubmitEditing={() => focusOrAddAnswer(index + 1)}
                    trailing={fields.length > MIN_ANSWER_COUNT && (
                        <IconButton
                            icon='close'
                            variant='muted'
                            label={intl.formatMessage({id: 'new_poll.answer.remove', defaultMessage: 'Remove answer {number}'}, {number: index + 1})}
                            onPress={() => remove(index)}
                        />
                    )}
                />
            ))}
            <View style={styles.footer}>
                <Button
                    variant='link'
                    size='compact'
                    icon='plus'
                    label={intl.formatMessage({id: 'new_poll.answer.add', defaultMessage: 'Add answer'})}
                    disabled={isFull}
                    onPress={() => focusOrAddAnswer(fields.length)}
                />
                <Text
                    variant='caption'
                    color='secondaryText'
                    style={styles.limits}
                >
                    {intl.formatMessage({id: 'new_poll.answer.limits', defaultMessage: 'A poll has {min} to {max} answers'}, {min: MIN_ANSWER_COUNT, max: MAX_ANSWER_COUNT})}
                </Text>
            </View>
        </View>
    );
}
