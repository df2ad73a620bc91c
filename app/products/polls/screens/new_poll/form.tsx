import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import FormTextField from '@components/form_text_field';
import RadioRow from '@components/radio_row';
import SubmitBar from '@components/submit_bar';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useScreenExit} from '@hooks/screen_exit';
import {createPoll} from '@polls/actions';
import {MAX_QUESTION_LENGTH, newPollSchema, type NewPollValues} from '@polls/schema';

import AnswerFields from './answer_fields';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    roomId: string;
};

const DEFAULT_VALUES: NewPollValues = {question: '', answers: [{text: ''}, {text: ''}], kind: 'disclosed'};

export default function PollForm({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {run, isPending, errorMessage} = useAction(createPoll);
    const form = useForm({resolver: zodResolver(newPollSchema, undefined, {raw: true}), defaultValues: DEFAULT_VALUES, mode: 'onChange'});
    const {control, formState: {isDirty, isValid}, handleSubmit, setFocus} = form;
    const {field: kind} = useController({control, name: 'kind'});
    const [isQueued, setIsQueued] = useState(false);

    useScreenExit(isQueued, () => navigation.goBack());

    useEffect(() => setFocus('question'), [setFocus]);

    const submitForm = handleSubmit(async (values) => {
        const {error} = await run(session, roomId, values);
        setIsQueued(!error);
    });

    return (
        <>
            <FormScrollView>
                <FormTextField
                    control={control}
                    name='question'
                    label={intl.formatMessage({id: 'new_poll.question', defaultMessage: 'Question'})}
                    invalidMessage={intl.formatMessage({id: 'new_poll.question.invalid', defaultMessage: 'Enter a question of at most {max} characters.'}, {max: MAX_QUESTION_LENGTH})}
                    enterKeyHint='next'
                    submitBehavior='submit'
                    onSubmitEditing={() => setFocus('answers.0.text')}
                />
                <FormProvider {...form}><AnswerFields /></FormProvider>
                <Card
                    role='radiogroup'
                    title={intl.formatMessage({id: 'new_poll.kind', defaultMessage: 'Results'})}
                >
                    <RadioRow
                        icon='eye-outline'
                        label={intl.formatMessage({id: 'new_poll.disclosed', defaultMessage: 'Disclosed'})}
                        description={intl.formatMessage({id: 'new_poll.disclosed.description', defaultMessage: 'Everyone sees the counts as votes come in.'})}
                        isSelected={kind.value === 'disclosed'}
                        onSelect={() => kind.onChange('disclosed')}
                    />
                    <RadioRow
                        icon='eye-off-outline'
                        label={intl.formatMessage({id: 'new_poll.undisclosed', defaultMessage: 'Undisclosed'})}
                        description={intl.formatMessage({id: 'new_poll.undisclosed.description', defaultMessage: 'Counts stay hidden until the poll ends. It is not a secret ballot.'})}
                        isSelected={kind.value === 'undisclosed'}
                        onSelect={() => kind.onChange('undisclosed')}
                    />
                </Card>
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'new_poll.send', defaultMessage: 'Send'})}
                disabled={!isValid}
                isLoading={isPending || isQueued}
                errorMessage={errorMessage}
                onPress={submitForm}
            />
            <DiscardGuard hasUnsavedInput={isDirty && !isQueued} />
        </>
    );
}
