import {useIntl} from 'react-intl';

import Dialog from '@components/dialog';
import PermissionDialog from '@components/permission_dialog';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {FilePicker} from '@files/hooks/file_picker';

type Props = Pick<FilePicker, 'clearError' | 'errorMessage'> & Partial<Pick<FilePicker, 'refusal'>>;

export default function PickerFeedback({refusal, errorMessage, clearError}: Props) {
    const intl = useIntl();
    if (refusal) {
        return <PermissionDialog {...refusal} />;
    }
    return errorMessage !== undefined && (
        <Dialog
            title={intl.formatMessage({id: 'files.picker.failed', defaultMessage: "That didn't work"})}
            message={errorMessage}
            closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
            onClose={clearError}
        />
    );
}
