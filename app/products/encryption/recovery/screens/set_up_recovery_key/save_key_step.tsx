import {setStringAsync} from 'expo-clipboard';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Platform, View} from 'react-native';

import Banner from '@components/banner';
import Button from '@components/button';
import Card from '@components/card';
import StepView from '@components/step_view';
import SwitchRow from '@components/switch_row';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {saveRecoveryKey} from '@encryption/recovery/actions';
import {useAction} from '@hooks/action';

type Props = {
    recoveryKey: string;
    onSaved: () => void;
};

const useStyles = createStylesHook((theme) => ({
    keyPanel: {alignItems: 'center', gap: 4, padding: 16, paddingBottom: 8, borderRadius: RADIUS.card, backgroundColor: theme.fill},
    key: {maxWidth: 240, fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}), textAlign: 'center'},
}));

export default function SaveKeyStep({recoveryKey, onSaved}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const [isCopied, setIsCopied] = useState(false);
    const [isConfirmed, setIsConfirmed] = useState(false);
    const {run, isPending, errorMessage} = useAction(saveRecoveryKey);

    const copyKey = async () => setIsCopied(await setStringAsync(recoveryKey));

    const finishSetUp = async () => {
        const {error} = await run(session, recoveryKey);
        if (!error) {
            onSaved();
        }
    };

    return (
        <StepView
            title={intl.formatMessage({id: 'set_up_recovery_key.save.title', defaultMessage: 'Save your recovery key'})}
            description={intl.formatMessage({id: 'set_up_recovery_key.save.description', defaultMessage: "Keep it in a password manager or on paper, and don't give it to anyone. It won't be shown again."})}
        >
            <View style={styles.keyPanel}>
                <Text
                    variant='header'
                    color='headerText'
                    selectable={true}
                    style={styles.key}
                    testID='set_up_recovery_key.key'
                >
                    {recoveryKey}
                </Text>
                <Button
                    variant='link'
                    icon={isCopied ? 'check' : 'content-copy'}
                    label={isCopied ?
                            intl.formatMessage({id: 'set_up_recovery_key.save.copied', defaultMessage: 'Copied'}) :
                            intl.formatMessage({id: 'set_up_recovery_key.save.copy', defaultMessage: 'Copy'})}
                    onPress={copyKey}
                />
            </View>
            <Card>
                <SwitchRow
                    label={intl.formatMessage({id: 'set_up_recovery_key.save.confirm', defaultMessage: "I've saved it somewhere safe"})}
                    value={isConfirmed}
                    onValueChange={setIsConfirmed}
                />
            </Card>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            <Button
                label={intl.formatMessage({id: 'set_up_recovery_key.save.finish', defaultMessage: 'Finish'})}
                disabled={!isConfirmed}
                isLoading={isPending}
                onPress={finishSetUp}
            />
        </StepView>
    );
}
