import {Platform, StyleSheet, View} from 'react-native';

import SearchField from '@components/search_field';
import {FORM_MAX_WIDTH} from '@constants/layout';
import {useContainerScale} from '@context/font_scale';

import type {ComponentProps, ReactNode} from 'react';

type Props = ComponentProps<typeof SearchField> & {
    banner?: ReactNode;

    /** A control beside the field. It moves below the field when large text leaves no room. */
    action?: ReactNode;

    /** The list of results, or the state that replaces it. */
    children: ReactNode;
};

/** The `FlashList` props of a list of search results. Scroll anchoring would hide results that sort before the previous ones. */
export const RESULT_LIST_PROPS = {

    // React Native Web would blur the search field on any scroll, including one that new results cause.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    maintainVisibleContentPosition: {disabled: true},
} as const;

const MIN_FIELD_WIDTH = 160;

const styles = StyleSheet.create({
    column: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH},
    controls: {gap: 8, padding: 16, paddingBottom: 8},
    searchRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    field: {flexGrow: 1, flexShrink: 1},
});

/** A search field that stays above a scrolling list. */
export default function SearchLayout({action, banner, children, ...searchProps}: Props) {
    const flexBasis = MIN_FIELD_WIDTH * useContainerScale();
    return (
        <View style={styles.column}>
            <View style={styles.controls}>
                <View style={styles.searchRow}>
                    <View style={[styles.field, {flexBasis}]}><SearchField {...searchProps} /></View>
                    {action}
                </View>
                {banner}
            </View>
            {children}
        </View>
    );
}
