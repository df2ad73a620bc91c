import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {FormProvider, useController, useForm, useWatch} from 'react-hook-form';
import {defineMessage, useIntl} from 'react-intl';

import {createRoom} from '@actions/remote/rooms';
import {MAX_INVITEES_PER_REQUEST} from '@chancery/protocol/limits';
import DiscardGuard from '@components/discard_guard';
import FormScrollView from '@components/form_scroll_view';
import PeoplePicker from '@components/people_picker';
import RoomFields from '@components/room_fields';
import ScreenFrame from '@components/screen_frame';
import SubmitBar from '@components/submit_bar';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {useScreenExit} from '@hooks/screen_exit';
import {isExternalUser} from '@utils/matrix_address';

import AccessOptions from './access_options';
import FailedInvitesDialog from './failed_invites_dialog';
import {DEFAULT_VALUES, newRoomFormSchema, resolveAccess, toCreateRoomBody} from './form';

import type {MainScreenProps} from '@typings/navigation';
import type {CreatedRoom} from '@typings/rooms';

const EXCLUDED_INVITEE_MESSAGE = defineMessage({id: 'new_room.excluded_invitee', defaultMessage: 'To invite external people, turn on “Allow people from other organisations”.'});

export default function NewRoom({navigation}: MainScreenProps<'NewRoom'>) {
    const intl = useIntl();
    const session = useSession();
    const {run, isPending, errorMessage} = useAction(createRoom);
    const form = useForm({resolver: zodResolver(newRoomFormSchema), defaultValues: DEFAULT_VALUES});
    const {control, formState, handleSubmit, setFocus} = form;
    const {field: invitees} = useController({control, name: 'invitees'});
    const [createdRoom, setCreatedRoom] = useState<CreatedRoom>();
    const isFederated = useWatch({control, compute: (values) => resolveAccess(values).federate});
    const hasExcludedInvitee = !isFederated && invitees.value.some(({userId}) => isExternalUser(userId, session.account.userId));

    useScreenExit(createdRoom?.failedInvites.length === 0, () => createdRoom && navigation.replace('Room', {roomId: createdRoom.roomId}));

    useEffect(() => setFocus('name'), [setFocus]);

    const submitForm = handleSubmit(async (values) => {
        if (hasExcludedInvitee) {
            return;
        }
        const {data} = await run(session, toCreateRoomBody(values));
        setCreatedRoom(data);
    });

    return (
        <ScreenFrame
            title={intl.formatMessage({id: 'new_room.title', defaultMessage: 'New room'})}
            hasBottomBar={true}
            testID='new_room.screen'
        >
            <FormScrollView>
                <FormProvider {...form}><RoomFields /></FormProvider>
                <AccessOptions control={control} />
                <PeoplePicker
                    title={intl.formatMessage({id: 'new_room.invitees', defaultMessage: 'Invite people'})}
                    selection={invitees.value}
                    maxCount={MAX_INVITEES_PER_REQUEST}
                    onChange={invitees.onChange}
                />
            </FormScrollView>
            <SubmitBar
                label={intl.formatMessage({id: 'new_room.create', defaultMessage: 'Create room'})}
                isLoading={isPending}
                errorMessage={hasExcludedInvitee ? intl.formatMessage(EXCLUDED_INVITEE_MESSAGE) : errorMessage}
                onPress={submitForm}
            />
            <DiscardGuard hasUnsavedInput={formState.isDirty && !createdRoom} />
            {createdRoom && createdRoom.failedInvites.length > 0 && (
                <FailedInvitesDialog
                    failedInvites={createdRoom.failedInvites}
                    onClose={() => setCreatedRoom({...createdRoom, failedInvites: []})}
                />
            )}
        </ScreenFrame>
    );
}
