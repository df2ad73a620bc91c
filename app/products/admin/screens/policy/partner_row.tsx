import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {formatTimestamp} from '@admin/utils/timestamps';
import {ALLOW_ALL_SERVERS} from '@chancery/protocol/policy_api';
import IconButton from '@components/icon_button';
import OptionRow from '@components/option_row';
import Text from '@components/text';

import type {PartnerStatus} from '@chancery/protocol/policy_api';
import type {IntlShape} from 'react-intl';

type Props = {
    serverName: string;
    status: PartnerStatus | undefined;

    /** Absent for a server that only the wildcard allows. */
    onRemove?: () => void;
};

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
                        {time: formatTimestamp(intl, status.lastErrorTs), error: status.lastError},
                    )}
                </Text>
            )}
        </>
    );
}
