import {Portal} from '@gorhom/portal';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Icon from '@components/icon';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';
import {createPickedFile} from '@platform/files/blob_uris';

import type {PickedFile} from '@typings/platform/files';

type Props = {
    onFiles: (files: PickedFile[]) => void;
};

const useStyles = createStylesHook((theme) => ({
    scrim: {alignItems: 'center', justifyContent: 'center', backgroundColor: theme.scrim, pointerEvents: 'none'},
    card: {alignItems: 'center', gap: 12, padding: 40, borderRadius: RADIUS.card, backgroundColor: theme.raisedSurface},
}));

/** Leaves out dropped directories, which browsers list as unreadable files. */
function listFiles(transfer: DataTransfer): PickedFile[] {
    const items = Array.from(transfer.items).filter((item) => item.kind === 'file' && !item.webkitGetAsEntry()?.isDirectory);
    return items.flatMap((item) => item.getAsFile() ?? []).map(createPickedFile);
}

function listenForFiles(onFiles: Props['onFiles'], setIsDragging: (isDragging: boolean) => void, signal: AbortSignal): void {
    document.addEventListener('dragover', (event) => {
        if (event.dataTransfer?.types.includes('Files')) {
            event.preventDefault();
            setIsDragging(true);
        }
    }, {signal});
    document.addEventListener('dragleave', (event) => {
        if (event.relatedTarget === null) {
            setIsDragging(false);
        }
    }, {signal});
    document.addEventListener('drop', (event) => {
        if (event.dataTransfer?.types.includes('Files')) {
            event.preventDefault();
            setIsDragging(false);
            onFiles(listFiles(event.dataTransfer));
        }
    }, {signal});
    document.addEventListener('paste', (event) => {
        // Office programs put a picture of copied text on the clipboard, beside the text.
        const types = event.clipboardData?.types ?? [];
        const isRichText = types.includes('text/plain') && types.includes('text/html');
        if (event.clipboardData && types.includes('Files') && !isRichText) {
            event.preventDefault();
            onFiles(listFiles(event.clipboardData));
        }
    }, {signal});
}

/** Browsers only. Receives the files that are dropped on the page or pasted while its screen has the focus. */
export default function DropTarget({onFiles}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const [isDragging, setIsDragging] = useState(false);

    useFocusEffect(useCallback(() => {
        const controller = new AbortController();
        listenForFiles(onFiles, setIsDragging, controller.signal);
        return () => controller.abort();
    }, [onFiles]));

    return isDragging && (
        <Portal>
            <View style={[StyleSheet.absoluteFill, styles.scrim]}>
                <View style={styles.card}>
                    <Icon
                        name='tray-arrow-up'
                        size={48}
                        color='link'
                    />
                    <Text
                        variant='title'
                        color='headerText'
                    >
                        {intl.formatMessage({id: 'files.drop', defaultMessage: 'Drop files to attach them'})}
                    </Text>
                </View>
            </View>
        </Portal>
    );
}
