import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {signInWithSso} from '@actions/remote/sso';
import Button from '@components/button';
import Text from '@components/text';
import {useRuntime} from '@context/runtime';
import {createStylesHook} from '@context/theme';

import type {IdentityProvider} from '@typings/accounts';

type Props = {
    providers: IdentityProvider[];
    hasSeparator: boolean;
};

const useStyles = createStylesHook((theme) => ({
    buttons: {gap: 12},
    separator: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 12},
    line: {flex: 1, height: 1, backgroundColor: theme.divider},
}));

export default function ProviderButtons({providers, hasSeparator}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const runtime = useRuntime();

    return (
        <View style={styles.buttons}>
            {providers.map((provider) => (
                <Button
                    key={provider.id}
                    label={intl.formatMessage({id: 'sign_in.provider', defaultMessage: 'Continue with {providerName}'}, {providerName: provider.name})}
                    onPress={() => signInWithSso(runtime, provider)}
                />
            ))}
            {hasSeparator && (
                <View style={styles.separator}>
                    <View style={styles.line} />
                    <Text
                        variant='secondary'
                        color='secondaryText'
                    >
                        {intl.formatMessage({id: 'sign_in.or', defaultMessage: 'or'})}
                    </Text>
                    <View style={styles.line} />
                </View>
            )}
        </View>
    );
}
