import BottomSheet, {BottomSheetBackdrop, BottomSheetScrollView, type BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

import ModalLayer from './modal_layer';

import type {OverlayProps} from './types';
import type {ComponentProps} from 'react';

type Props = OverlayProps & {

    /** Turns off the gestures that slide the sheet away. */
    isLocked?: boolean;
};

const useStyles = createStylesHook((theme) => ({
    backdrop: {backgroundColor: theme.scrim},
    sheet: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: theme.raisedSurface},
    handle: {alignSelf: 'center', width: 36, height: 4, marginVertical: 10, borderRadius: 2, backgroundColor: theme.border},
}));

// As a button, the backdrop would take the initial focus. Escape, Back and VoiceOver's escape gesture close the sheet.
function SheetBackdrop({style, ...props}: ComponentProps<typeof BottomSheetBackdrop>) {
    const styles = useStyles();
    return (
        <BottomSheetBackdrop
            {...props}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            accessible={false}
            accessibilityRole='none'
            accessibilityLabel={null}
            style={[style, styles.backdrop]}
        />
    );
}

function LockedBackdrop(props: BottomSheetBackdropProps) {
    return (
        <SheetBackdrop
            {...props}
            pressBehavior='none'
        />
    );
}

// The library's own handle, background and container are announced as sliders.
function SheetHandle() {
    return <View style={useStyles().handle} />;
}

/** The sheet is `detached` so that its container does not clip: a browser would scroll a clipping container to the focused item. */
export default function Sheet({label, isLocked = false, onClose, children}: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((state) => state.height);

    return (
        <ModalLayer
            label={label}
            onClose={onClose}
        >
            <BottomSheet
                accessible={false}
                accessibilityRole='none'
                accessibilityLabel={null}
                detached={true}
                enableOverDrag={false}
                enablePanDownToClose={!isLocked}
                topInset={insets.top}
                backdropComponent={isLocked ? LockedBackdrop : SheetBackdrop}
                backgroundComponent={null}
                handleComponent={SheetHandle}
                onClose={onClose}
                style={styles.sheet}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
                    <View style={{paddingBottom: Math.max(insets.bottom, keyboardHeight) + 8}}>{children}</View>
                </BottomSheetScrollView>
            </BottomSheet>
        </ModalLayer>
    );
}
