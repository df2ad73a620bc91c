import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useIntl} from 'react-intl';

import {changeNameAndTopic} from '@actions/remote/room_settings';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import RoomFields from '@components/room_fields';
import {roomFieldsSchema, unnamedRoomFieldsSchema} from '@components/room_fields/form';
import SubmitBar from '@components/submit_bar';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useScreenExit} from '@hooks/screen_exit';

import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
};

export default function EditRoomForm({details: {room, settings, permissions}}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation();
    const {run, isPending, errorMessage} = useAction(changeNameAndTopic);
    const [isSaved, setIsSaved] = useState(false);
    const form = useForm({
        resolver: zodResolver(room.isDirect || settings.name === '' ? unnamedRoomFieldsSchema : roomFieldsSchema),
        defaultValues: {name: settings.name, topic: settings.topic},
    });
    const {dirtyFields, isDirty} = form.formState;

    useScreenExit(isSaved, () => navigation.goBack());

    // Sending an unedited field would revert a change that someone else made meanwhile.
    const submitForm = form.handleSubmit(async ({name, topic}) => {
        const {error} = await run(session, room.roomId, {...dirtyFields.name && {name}, ...dirtyFields.topic && {topic}});
        setIsSaved(!error);
    });

    return (
        <FormProvider {...form}>
            <FormScrollView>
                <RoomFields
                    isNameReadOnly={!permissions.canChangeName}
                    isTopicReadOnly={!permissions.canChangeTopic}
                />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'edit_room.save', defaultMessage: 'Save'})}
                isLoading={isPending}
                disabled={!isDirty}
                errorMessage={errorMessage}
                onPress={submitForm}
            />
            <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
        </FormProvider>
    );
}
