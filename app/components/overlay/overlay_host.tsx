import {PortalProvider} from '@gorhom/portal';
import {createContext, useState, type Dispatch, type PropsWithChildren, type SetStateAction} from 'react';
import {StyleSheet, View} from 'react-native';

export const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

const styles = StyleSheet.create({
    content: {flex: 1},
});

/**
 * Renders the open overlays above `children`, which are hidden from screen readers meanwhile.
 * On phones, an overlay's content reads only the contexts that are provided above this component.
 */
export default function OverlayHost({children}: PropsWithChildren) {
    const [overlayCount, setOverlayCount] = useState(0);
    return (
        <OverlayCountContext value={setOverlayCount}>
            <PortalProvider>
                <View
                    aria-hidden={overlayCount > 0}
                    collapsable={false}
                    style={styles.content}
                >
                    {children}
                </View>
            </PortalProvider>
        </OverlayCountContext>
    );
}
