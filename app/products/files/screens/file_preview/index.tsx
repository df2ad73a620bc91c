import {StatusBar} from 'expo-status-bar';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type ViewProps} from 'react-native';

import Header from '@components/header';
import IconButton from '@components/icon_button';
import ModalLayer from '@components/overlay/modal_layer';
import {CAMERA_COLORS} from '@constants/theme';
import {DarkThemeProvider} from '@context/theme';

import AttachmentPage from './attachment_page';

import type {AttachmentMessage} from './types';
import type {SwipeCommand} from './zoom_gestures';

type Props = {
    message: AttachmentMessage;

    /** The messages that can be paged through, `message` among them. */
    gallery: AttachmentMessage[];
    onSelect: (message: AttachmentMessage) => void;
    onClose: () => void;
};

const COMMANDS_BY_KEY = new Map<string, SwipeCommand>([['ArrowLeft', 'previous'], ['ArrowRight', 'next']]);

const styles = StyleSheet.create({
    screen: {flex: 1, backgroundColor: CAMERA_COLORS.backdrop},
});

export default function FilePreview({message, gallery, onSelect, onClose}: Props) {
    const intl = useIntl();
    const {sender, timestamp, content: {attachment}} = message;

    // Paging wraps around, because a button that became disabled would lose the keyboard focus.
    const runCommand = (command: SwipeCommand) => {
        if (command === 'close') {
            onClose();
        } else {
            onSelect(gallery.at((gallery.indexOf(message) + (command === 'next' ? 1 : -1)) % gallery.length) ?? message);
        }
    };
    const handleKeyDown: ViewProps['onKeyDown'] = ({nativeEvent}) => {
        const command = COMMANDS_BY_KEY.get(nativeEvent.key);
        if (command) {
            runCommand(command);
        }
    };

    const pagingButtons = (
        <>
            <IconButton
                icon='chevron-left'
                label={intl.formatMessage({id: 'file_preview.previous', defaultMessage: 'Previous'})}
                onPress={() => runCommand('previous')}
            />
            <IconButton
                icon='chevron-right'
                label={intl.formatMessage({id: 'file_preview.next', defaultMessage: 'Next'})}
                onPress={() => runCommand('next')}
            />
        </>
    );

    return (
        <ModalLayer
            label={intl.formatMessage({id: 'file_preview.label', defaultMessage: 'File preview'})}
            onClose={onClose}
        >
            <DarkThemeProvider>
                <StatusBar style='light' />
                <View style={styles.screen}>
                    <View onKeyDown={handleKeyDown}>
                        <Header
                            title={attachment.name}
                            subtitle={intl.formatMessage(
                                {id: 'file_preview.sender', defaultMessage: '{name} · {timestamp, date, medium}, {time}'},
                                {name: sender.displayName, timestamp, time: intl.formatTime(timestamp, {format: 'clock'})},
                            )}
                            onBack={onClose}
                            actions={gallery.length > 1 && pagingButtons}
                        />
                    </View>
                    <AttachmentPage
                        key={message.key}
                        attachment={attachment}
                        onSwipe={runCommand}
                    />
                </View>
            </DarkThemeProvider>
        </ModalLayer>
    );
}
