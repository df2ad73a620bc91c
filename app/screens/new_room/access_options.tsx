import {useController, type Control} from 'react-hook-form';
import {useIntl} from 'react-intl';

import Card from '@components/card';
import RadioRow from '@components/radio_row';
import SwitchRow from '@components/switch_row';

import {resolveAccess, type NewRoomValues} from './form';

type Props = {
    control: Control<NewRoomValues>;
};

export default function AccessOptions({control}: Props) {
    const intl = useIntl();
    const {field: visibility} = useController({control, name: 'visibility'});
    const {field: encrypted} = useController({control, name: 'encrypted'});
    const {field: federate} = useController({control, name: 'federate'});
    const access = resolveAccess({visibility: visibility.value, encrypted: encrypted.value, federate: federate.value});
    const isPrivate = access.visibility === 'private';
    const encryptionDescription = isPrivate ?
            intl.formatMessage({id: 'new_room.encryption.locked', defaultMessage: 'Always on in private rooms'}) :
            intl.formatMessage({id: 'new_room.encryption.description', defaultMessage: "Once on, it can't be turned off"});
    const publicDescription = !isPrivate && access.federate ?
            intl.formatMessage({id: 'new_room.public.federated', defaultMessage: 'Anyone in your organisation or a connected one'}) :
            intl.formatMessage({id: 'new_room.public.description', defaultMessage: 'Anyone in your organisation'});

    return (
        <>
            <Card
                role='radiogroup'
                title={intl.formatMessage({id: 'new_room.visibility', defaultMessage: 'Who can join'})}
            >
                <RadioRow
                    icon='account-lock-outline'
                    label={intl.formatMessage({id: 'new_room.private', defaultMessage: 'Private'})}
                    description={intl.formatMessage({id: 'new_room.private.description', defaultMessage: 'Only people who are invited'})}
                    isSelected={isPrivate}
                    onSelect={() => visibility.onChange('private')}
                />
                <RadioRow
                    icon='domain'
                    label={intl.formatMessage({id: 'new_room.public', defaultMessage: 'Public'})}
                    description={publicDescription}
                    isSelected={!isPrivate}
                    onSelect={() => visibility.onChange('public')}
                />
            </Card>
            <Card title={intl.formatMessage({id: 'new_room.security', defaultMessage: 'Security'})}>
                <SwitchRow
                    icon='lock-outline'
                    label={intl.formatMessage({id: 'new_room.encryption', defaultMessage: 'End-to-end encryption'})}
                    description={encryptionDescription}
                    value={access.encrypted}
                    disabled={isPrivate}
                    onValueChange={encrypted.onChange}
                />
                <SwitchRow
                    icon='earth'
                    label={intl.formatMessage({id: 'new_room.federate', defaultMessage: 'Allow people from other organisations'})}
                    description={intl.formatMessage({id: 'new_room.federate.description', defaultMessage: "This can't be changed later"})}
                    value={access.federate}
                    onValueChange={federate.onChange}
                />
            </Card>
        </>
    );
}
