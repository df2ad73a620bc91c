import {useFormContext} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {MAX_ROOM_NAME_LENGTH, MAX_ROOM_TOPIC_LENGTH} from '@chancery/protocol/limits';
import FormTextField from '@components/form_text_field';
import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {RoomFieldValues} from './form';

type Props = {
    isNameReadOnly?: boolean;
    isTopicReadOnly?: boolean;
};

const styles = StyleSheet.create({
    fields: {gap: 16},
});

/** The name and topic fields of the enclosing `FormProvider`. */
export default function RoomFields({isNameReadOnly = false, isTopicReadOnly = false}: Props) {
    const intl = useIntl();
    const {control, setFocus} = useFormContext<RoomFieldValues>();
    const readOnlyProps = {readOnly: true, hint: intl.formatMessage(ROOM_MESSAGES.roleTooLow)};

    return (
        <View style={styles.fields}>
            <FormTextField
                control={control}
                name='name'
                label={intl.formatMessage({id: 'room_fields.name', defaultMessage: 'Room name'})}
                invalidMessage={intl.formatMessage(
                    {id: 'room_fields.name.invalid', defaultMessage: 'Enter a name of up to {maxLength, number} characters.'},
                    {maxLength: MAX_ROOM_NAME_LENGTH},
                )}
                autoComplete='off'
                enterKeyHint='next'
                submitBehavior='submit'
                onSubmitEditing={() => setFocus('topic')}
                {...isNameReadOnly && readOnlyProps}
            />
            <FormTextField
                control={control}
                name='topic'
                label={intl.formatMessage({id: 'room_fields.topic', defaultMessage: 'Topic (optional)'})}
                invalidMessage={intl.formatMessage(
                    {id: 'room_fields.topic.invalid', defaultMessage: 'Shorten the topic to {maxLength, number} characters.'},
                    {maxLength: MAX_ROOM_TOPIC_LENGTH},
                )}
                multiline={true}
                {...isTopicReadOnly && readOnlyProps}
            />
        </View>
    );
}
