import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {Platform} from 'react-native';

import MenuButton from '@components/menu_button';
import PickerFeedback from '@files/components/picker_feedback';
import {canTakePhotos, useFilePicker} from '@files/hooks/file_picker';

import DropTarget from './drop_target';
import {useFileSelection} from './selection';
import SendDialog from './send_dialog';

import type {MenuItem} from '@components/menu/menu_items';

type Props = {
    roomId: string;

    /** Listed after the sources of files. */
    furtherItems: MenuItem[];
};

const SOURCE_ICONS = {library: 'image-multiple-outline', camera: 'camera-outline', documents: 'file-outline'} as const;
const SOURCE_MESSAGES = defineMessages({
    library: {id: 'files.source.library', defaultMessage: 'Photos and videos'},
    camera: {id: 'files.source.camera', defaultMessage: 'Camera'},
    documents: {id: 'files.source.documents', defaultMessage: 'Files'},
});

export default function AttachButton({roomId, furtherItems}: Props) {
    const intl = useIntl();
    const picker = useFilePicker();
    const selection = useFileSelection();

    // Outlives the dialog, so that dismissing it by accident loses no text.
    const captionForm = useForm({defaultValues: {caption: ''}});

    const sources = (['library', 'camera', 'documents'] as const).filter((source) => source !== 'camera' || canTakePhotos());
    const sourceItems = sources.map<MenuItem>((source) => ({
        icon: SOURCE_ICONS[source],
        label: intl.formatMessage(SOURCE_MESSAGES[source]),
        onPress: () => void picker.openPicker(source).then(selection.addFiles),
    }));

    return (
        <>
            <MenuButton
                icon='plus-circle-outline'
                label={intl.formatMessage({id: 'composer.add', defaultMessage: 'Attach'})}
                items={[...sourceItems, ...furtherItems]}
                sheetLayout='grid'
            />
            <PickerFeedback {...picker} />
            {Platform.OS === 'web' && <DropTarget onFiles={selection.addFiles} />}
            {selection.files.length > 0 && (
                <SendDialog
                    roomId={roomId}
                    selection={selection}
                    captionForm={captionForm}
                />
            )}
        </>
    );
}
