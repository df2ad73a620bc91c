import {useIntl} from 'react-intl';

import {fetchAuditEntries} from '@admin/actions/audit';
import SearchList from '@admin/components/search_list';
import {useSession} from '@context/session';

import EntryRow from './entry_row';
import ExportButton from './export_button';

export default function AuditTab() {
    const intl = useIntl();
    const session = useSession();

    return (
        <SearchList
            queryKey={['audit']}
            searchLabel={intl.formatMessage({id: 'admin.audit.search', defaultMessage: 'Search audit'})}
            emptyState={{
                icon: 'clipboard-text-clock-outline',
                title: intl.formatMessage({id: 'admin.audit.empty.title', defaultMessage: 'Nothing recorded yet'}),
                description: intl.formatMessage({id: 'admin.audit.empty.description', defaultMessage: 'Every administrative action appears here, with who did it and when.'}),
            }}
            fetchPage={(query) => fetchAuditEntries(session, query)}
            getItemKey={(entry) => String(entry.id)}
            renderItem={(entry) => <EntryRow entry={entry} />}
            renderAction={(search) => <ExportButton search={search} />}
        />
    );
}
