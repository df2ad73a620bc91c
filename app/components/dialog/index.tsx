import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Button from '@components/button';
import FloatingPanel from '@components/overlay/floating_panel';
import Sheet from '@components/overlay/sheet';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {useHasLargeText} from '@context/font_scale';
import {useIsWideLayout} from '@hooks/wide_layout';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import type {ComponentProps, ReactNode} from 'react';

type Props = {
    title: string;
    message?: string;
    action?: ComponentProps<typeof Button>;

    /** Defaults to "Cancel". */
    closeLabel?: string;

    /** True while the dialog cannot be dismissed. */
    isLocked?: boolean;
    onClose: () => void;
    children?: ReactNode;
};

const styles = StyleSheet.create({
    panel: {width: 440, borderRadius: RADIUS.card},
    content: {gap: 12, outlineStyle: 'solid', outlineWidth: 0},
    sheetContent: {paddingHorizontal: 20, paddingVertical: 8},
    panelContent: {padding: 24},
    sheetButtons: {flexDirection: 'column-reverse', gap: 8, marginTop: 12},
    panelButtons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 12},
});

function CenteredPanel({label, onClose, children}: ComponentProps<typeof Sheet>) {
    return (
        <FloatingPanel
            label={label}
            onClose={onClose}
            hasScrim={true}
            style={styles.panel}
        >
            {children}
        </FloatingPanel>
    );
}

/** A bottom sheet on narrow layouts and a centred modal on wide ones. It is open while it is mounted. */
export default function Dialog({title, message, action, closeLabel, isLocked = false, onClose, children}: Props) {
    const intl = useIntl();
    const isWide = useIsWideLayout();
    const Container = isWide ? CenteredPanel : Sheet;

    // Focus on the first button would scroll the title of a tall dialog out of view.
    const takesInitialFocus = useHasLargeText();

    return (
        <Container
            label={title}
            isLocked={isLocked}
            onClose={isLocked ? () => undefined : onClose}
        >
            <View
                tabIndex={takesInitialFocus ? -1 : undefined}
                style={[styles.content, isWide ? styles.panelContent : styles.sheetContent]}
            >
                <Text
                    role='heading'
                    aria-level={2}
                    variant='title'
                    color='headerText'
                >
                    {title}
                </Text>
                {Boolean(message) && <Text>{message}</Text>}
                {children}
                <View style={isWide ? styles.panelButtons : styles.sheetButtons}>
                    <Button
                        variant='secondary'
                        label={closeLabel ?? intl.formatMessage(COMMON_MESSAGES.cancel)}
                        disabled={isLocked}
                        onPress={onClose}
                    />
                    {action && <Button {...action} />}
                </View>
            </View>
        </Container>
    );
}
