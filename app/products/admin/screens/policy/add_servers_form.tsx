import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {allowServers} from '@admin/actions/policy';
import {useAdminChange} from '@admin/hooks/admin_change';
import {parseServerList} from '@admin/utils/server_list';
import {ALLOW_ALL_SERVERS, MAX_ALLOWED_SERVERS} from '@chancery/protocol/policy_api';
import Button from '@components/button';
import ConfirmationDialog from '@components/confirmation_dialog';
import TextField from '@components/text_field';
import {useSession} from '@context/session';
import {useAction} from '@hooks/action';

import type {IntlShape} from 'react-intl';

type Props = {
    allowList: string[];
    text: string;
    onChangeText: (text: string) => void;
};

const styles = StyleSheet.create({
    form: {gap: 12},
});

function formatInputError(intl: IntlShape, allowList: string[], {serverNames, invalidEntries}: ReturnType<typeof parseServerList>) {
    if (invalidEntries.length > 0) {
        return intl.formatMessage({id: 'admin.add_servers.invalid', defaultMessage: "“{entry}” isn't a server name. Use a name such as example.org."}, {entry: invalidEntries[0]});
    }
    if (serverNames.length === 0) {
        return intl.formatMessage({id: 'admin.add_servers.empty', defaultMessage: 'Enter a server name such as example.org.'});
    }
    if (new Set([...allowList, ...serverNames]).size > MAX_ALLOWED_SERVERS) {
        return intl.formatMessage({id: 'admin.add_servers.too_many', defaultMessage: 'The list can hold up to {maxCount, number} servers.'}, {maxCount: MAX_ALLOWED_SERVERS});
    }
    return undefined;
}

export default function AddServersForm({allowList, text, onChangeText}: Props) {
    const intl = useIntl();
    const session = useSession();
    const applyChange = useAdminChange();
    const [submittedText, setSubmittedText] = useState<string>();
    const [isConfirmingWildcard, setIsConfirmingWildcard] = useState(false);
    const input = parseServerList(text);
    const inputError = formatInputError(intl, allowList, input);

    const addServers = async () => {
        const result = await applyChange(allowServers(session, input.serverNames));
        if (!result.error) {
            onChangeText('');
        }
        return result;
    };
    const {run, isPending, errorMessage} = useAction(addServers);

    const submitForm = () => {
        setSubmittedText(text);
        if (inputError !== undefined) {
            return;
        }
        if (input.serverNames.includes(ALLOW_ALL_SERVERS)) {
            setIsConfirmingWildcard(true);
        } else {
            void run();
        }
    };

    return (
        <View style={styles.form}>
            <TextField
                label={intl.formatMessage({id: 'admin.add_servers.label', defaultMessage: 'Server names'})}
                hint={intl.formatMessage({id: 'admin.add_servers.hint', defaultMessage: 'Type or paste one or more. The other organisation must allow your server too.'})}
                error={text === submittedText ? inputError ?? errorMessage : undefined}
                value={text}
                onChangeText={onChangeText}
                multiline={true}
                autoCapitalize='none'
                autoCorrect={false}
            />
            <Button
                label={intl.formatMessage({id: 'admin.add_servers.submit', defaultMessage: 'Add to allow-list'})}
                isLoading={isPending}
                onPress={submitForm}
            />
            {isConfirmingWildcard && (
                <ConfirmationDialog
                    title={intl.formatMessage({id: 'admin.add_servers.wildcard.title', defaultMessage: 'Allow every server?'})}
                    message={intl.formatMessage({id: 'admin.add_servers.wildcard.message', defaultMessage: 'The entry * lets anyone on any server invite and write to your people.'})}
                    confirmLabel={intl.formatMessage({id: 'admin.add_servers.wildcard.confirm', defaultMessage: 'Allow all'})}
                    isDestructive={true}
                    onConfirm={addServers}
                    onClose={() => setIsConfirmingWildcard(false)}
                />
            )}
        </View>
    );
}
