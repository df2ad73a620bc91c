import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {formatTimestamp} from '@admin/utils/timestamps';
import {ALLOW_ALL_SERVERS} from '@chancery/protocol/policy_api';
import IconButton from '@components/icon_button';
import OptionRow from '@components/option_row';
import Text from '@components/text';

import type {PartnerErrorKind, PartnerStatus} from '@chancery/protocol/policy_api';
import type {IntlShape} from 'react-intl';

type Props = {
    serverName: string;
    status: PartnerStatus | undefined;

    /** Absent for a server that only the wildcard allows. */
    onRemove?: () => void;
};

const ERROR_MESSAGES = defineMessages<PartnerErrorKind | 'unclassified'>({
    unknown_host: {id: 'admin.partners.error.unknown_host', defaultMessage: 'No server has this name. Check its spelling.'},
    blocked_address: {id: 'admin.partners.error.blocked_address', defaultMessage: "It has a private address, which your server isn't set up to contact."},
    certificate: {id: 'admin.partners.error.certificate', defaultMessage: "Its certificate isn't valid, or your server doesn't trust it."},
    unreachable: {id: 'admin.partners.error.unreachable', defaultMessage: "It can't be reached. It may be down, or behind a firewall."},
    outage: {id: 'admin.partners.error.outage', defaultMessage: 'It is overloaded or has a fault.'},
    unauthorized: {id: 'admin.partners.error.unauthorized', defaultMessage: "It can't verify your server. Check that it can reach yours."},
    forbidden: {id: 'admin.partners.error.forbidden', defaultMessage: 'It denied access. Ask the partner whether your server is on their allow-list.'},
    refused: {id: 'admin.partners.error.refused', defaultMessage: 'It refused a request.'},
    unclassified: {id: 'admin.partners.error.unclassified', defaultMessage: 'A request to it failed.'},
});

const styles = StyleSheet.create({
    error: {marginTop: -8, paddingHorizontal: 16, paddingBottom: 12},
});

function formatContact(intl: IntlShape, {serverName, status}: Props): string {
    if (serverName === ALLOW_ALL_SERVERS) {
        return intl.formatMessage({id: 'admin.partners.wildcard', defaultMessage: 'Every server is allowed'});
    }
    return status?.lastContactTs ?
            intl.formatMessage({id: 'admin.partners.last_contact', defaultMessage: 'Last contact {time}'}, {time: formatTimestamp(intl, status.lastContactTs)}) :
            intl.formatMessage({id: 'admin.partners.no_contact', defaultMessage: 'No contact yet'});
}

export default function PartnerRow({serverName, status, onRemove}: Props) {
    const intl = useIntl();
    return (
        <>
            <OptionRow
                label={serverName}
                description={formatContact(intl, {serverName, status})}
                trailing={onRemove && (
                    <IconButton
                        icon='trash-can-outline'
                        variant='muted'
                        label={intl.formatMessage({id: 'admin.partners.remove', defaultMessage: 'Remove {serverName}'}, {serverName})}
                        onPress={onRemove}
                    />
                )}
            />
            {status && status.lastErrorTs !== null && (
                <Text
                    variant='secondary'
                    color={status.lastErrorTs > (status.lastContactTs ?? 0) ? 'errorText' : 'secondaryText'}
                    selectable={true}
                    style={styles.error}
                >
                    {intl.formatMessage(
                        {id: 'admin.partners.last_error', defaultMessage: 'Last error {time}: {error}'},
                        {
                            time: formatTimestamp(intl, status.lastErrorTs),
                            error: intl.formatMessage(ERROR_MESSAGES[status.lastErrorKind ?? 'unclassified']),
                        },
                    )}
                </Text>
            )}
        </>
    );
}
