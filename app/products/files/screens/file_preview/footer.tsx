import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {runAction} from '@actions/run_action';
import Banner from '@components/banner';
import Button from '@components/button';
import Text from '@components/text';
import {FORM_MAX_WIDTH} from '@constants/layout';
import {useDependencies} from '@context/dependencies';
import {createStylesHook} from '@context/theme';
import {useAction} from '@hooks/action';

import type {Attachment} from '@files/types';

type Props = {
    attachment: Attachment;

    /** Unset until the file is downloaded and verified. */
    uri?: string;
};

const useStyles = createStylesHook((theme) => ({
    footer: {alignItems: 'center', backgroundColor: theme.header},
    content: {gap: 12, width: '100%', maxWidth: FORM_MAX_WIDTH, padding: 12},
    caption: {textAlign: 'center'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12},
    button: {minWidth: 160, maxWidth: '100%'},
}));

export default function PreviewFooter({attachment: {name, caption, source: {mimeType}}, uri}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {saveFile, shareFile, canShareFile} = useDependencies().fileExporter;
    const {run, isPending, errorMessage} = useAction(runAction<void>);
    const [isSaved, setIsSaved] = useState(false);

    const exportFile = async (exportOperation: typeof saveFile) => {
        if (uri !== undefined && !isPending) {
            const {error} = await run(() => exportOperation({uri, name, mimeType}));
            setIsSaved(exportOperation === saveFile && !error);
        }
    };

    return (
        <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
            <View style={styles.content}>
                {errorMessage !== undefined && (
                    <Banner
                        tone='error'
                        message={errorMessage}
                    />
                )}
                {isSaved && (
                    <Banner
                        icon='check'
                        message={intl.formatMessage({id: 'file_preview.saved', defaultMessage: 'File saved'})}
                    />
                )}
                {caption !== undefined && (
                    <Text
                        variant='secondary'
                        numberOfLines={3}
                        style={styles.caption}
                    >
                        {caption}
                    </Text>
                )}
                <View style={styles.buttons}>
                    {canShareFile({name, mimeType}) && (
                        <Button
                            variant='secondary'
                            icon='share-variant-outline'
                            label={intl.formatMessage({id: 'file_preview.share', defaultMessage: 'Share'})}
                            disabled={uri === undefined}
                            onPress={() => exportFile(shareFile)}
                            style={styles.button}
                        />
                    )}
                    <Button
                        icon='tray-arrow-down'
                        label={intl.formatMessage({id: 'file_preview.save', defaultMessage: 'Save'})}
                        disabled={uri === undefined}
                        onPress={() => exportFile(saveFile)}
                        style={styles.button}
                    />
                </View>
            </View>
        </View>
    );
}
