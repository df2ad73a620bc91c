import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View, type ViewInstance, type ViewProps} from 'react-native';

const styles = StyleSheet.create({
    scope: {outlineStyle: 'solid', outlineWidth: 0},
});

/** Moves the keyboard focus into a screen that opens, and back to the control that had it when the screen is uncovered. */
export default function FocusScope({style, children}: Pick<ViewProps, 'children' | 'style'>) {
    const isFocused = useIsFocused();
    const navigation = useNavigation();
    const scopeRef = useRef<ViewInstance>(null);
    const lastControlRef = useRef<Element>(null);

    useEffect(() => {
        const scope = scopeRef.current;
        const {activeElement, body} = document;
        if (!isFocused || !(scope instanceof HTMLElement) || scope.contains(activeElement)) {
            return;
        }

        // The first screen and its tabs leave the focus where it is, if that is a visible control such as one in the sidebar.
        const state = navigation.getState();
        const isStacked = state?.type === 'stack' && state.index > 0;
        const hasLostFocus = !activeElement || activeElement === body || getComputedStyle(activeElement).visibility === 'hidden';
        const lastControl = lastControlRef.current;
        if (lastControl instanceof HTMLElement && scope.contains(lastControl) && hasLostFocus) {
            lastControl.focus({preventScroll: true});
        } else if (isStacked) {
            scope.focus({preventScroll: true});
        }
    }, [isFocused, navigation]);

    // React also reports the focus inside the screen's dialogs, which are portals.
    const recordFocus = () => {
        if (scopeRef.current instanceof HTMLElement && scopeRef.current.contains(document.activeElement)) {
            lastControlRef.current = document.activeElement;
        }
    };

    return (
        <View
            ref={scopeRef}
            tabIndex={-1}
            onFocus={recordFocus}
            style={[styles.scope, style]}
        >
            {children}
        </View>
    );
}
