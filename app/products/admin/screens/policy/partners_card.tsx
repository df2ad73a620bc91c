import {useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {disallowServer} from '@admin/actions/policy';
import {useAdminChange} from '@admin/hooks/admin_change';
import {ALLOW_ALL_SERVERS} from '@chancery/protocol/policy_api';
import Card from '@components/card';
import ConfirmationDialog from '@components/confirmation_dialog';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';

import PartnerRow from './partner_row';

import type {PartnerStatus} from '@chancery/protocol/policy_api';

type Props = {
    allowList: string[];
    partners: PartnerStatus[];
};

const REMOVAL_EFFECTS = defineMessages({
    server: {id: 'admin.partners.remove.message', defaultMessage: 'Messages, calls and invitations to and from that organisation stop at once. What was already exchanged stays.'},
    wildcard: {id: 'admin.partners.remove.wildcard', defaultMessage: "Contact with every server that isn't on the list by name stops at once."},
    none: {id: 'admin.partners.remove.no_effect', defaultMessage: 'Contact with that organisation continues for as long as * is on the list.'},
});

function getRemovalEffect(allowList: string[], serverName: string) {
    if (serverName === ALLOW_ALL_SERVERS) {
        return REMOVAL_EFFECTS.wildcard;
    }
    return allowList.includes(ALLOW_ALL_SERVERS) ? REMOVAL_EFFECTS.none : REMOVAL_EFFECTS.server;
}

export default function PartnersCard({allowList, partners}: Props) {
    const intl = useIntl();
    const session = useSession();
    const applyChange = useAdminChange();
    const [removedName, setRemovedName] = useState<string>();
    const statusByName = new Map(partners.map((partner) => [partner.serverName, partner]));

    return (
        <>
            <Card title={intl.formatMessage({id: 'admin.partners.title', defaultMessage: 'Allowed organisations'})}>
                {allowList.length === 0 && (
                    <OptionRow
                        label={intl.formatMessage({id: 'admin.partners.empty', defaultMessage: 'None yet'})}
                        description={intl.formatMessage({id: 'admin.partners.empty.description', defaultMessage: "Add a partner's server to let your people share rooms and calls with theirs."})}
                    />
                )}
                {[...new Set([...allowList, ...statusByName.keys()])].sort().map((serverName) => (
                    <PartnerRow
                        key={serverName}
                        serverName={serverName}
                        status={statusByName.get(serverName)}
                        onRemove={allowList.includes(serverName) ? () => setRemovedName(serverName) : undefined}
                    />
                ))}
            </Card>
            {removedName !== undefined && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'admin.partners.remove.title', defaultMessage: 'Remove {serverName}?'}, {serverName: removedName})}
                    message={intl.formatMessage(getRemovalEffect(allowList, removedName))}
                    confirmLabel={intl.formatMessage({id: 'admin.partners.remove.confirm', defaultMessage: 'Remove'})}
                    isDestructive={true}
                    onConfirm={() => applyChange(disallowServer(session, removedName))}
                    onClose={() => setRemovedName(undefined)}
                />
            )}
        </>
    );
}
