import {useIntl} from 'react-intl';

import {exportAuditEntries} from '@admin/actions/audit';
import Button from '@components/button';
import Dialog from '@components/dialog';
import {useDependencies} from '@context/dependencies';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {COMMON_MESSAGES} from '@i18n/common_messages';

export default function ExportButton({search}: {search: string}) {
    const intl = useIntl();
    const session = useSession();
    const {fileExporter} = useDependencies();
    const {run, isPending, errorMessage, clearError} = useAction(exportAuditEntries);

    return (
        <>
            <Button
                size='compact'
                variant='secondary'
                icon='download'
                label={intl.formatMessage({id: 'admin.audit.export', defaultMessage: 'Export CSV'})}
                isLoading={isPending}
                onPress={() => void run(session, fileExporter, search)}
            />
            {errorMessage !== undefined && (
                <Dialog
                    title={intl.formatMessage({id: 'admin.audit.export.failed', defaultMessage: "Couldn't export"})}
                    message={errorMessage}
                    closeLabel={intl.formatMessage(COMMON_MESSAGES.close)}
                    onClose={clearError}
                />
            )}
        </>
    );
}
