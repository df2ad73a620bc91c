import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Banner from '@components/banner';
import BottomBar from '@components/bottom_bar';
import Button from '@components/button';
import {FORM_MAX_WIDTH} from '@constants/layout';

import type {ComponentProps} from 'react';

type Props = ComponentProps<typeof Button> & {
    errorMessage?: string;
};

const styles = StyleSheet.create({
    content: {alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH, gap: 8, paddingHorizontal: 16, paddingVertical: 6},
});

/** The main action of a form, below its `FormScrollView`. It stays above the keyboard. */
export default function SubmitBar({errorMessage, ...buttonProps}: Props) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
            <BottomBar>
                <View style={styles.content}>
                    {errorMessage !== undefined && (
                        <Banner
                            tone='error'
                            message={errorMessage}
                        />
                    )}
                    <Button {...buttonProps} />
                </View>
            </BottomBar>
        </KeyboardStickyView>
    );
}
