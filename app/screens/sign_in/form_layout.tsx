import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Button from '@components/button';

import type {ReactNode} from 'react';

type Props = {
    submitLabel: string;
    isPending: boolean;
    errorMessage?: string;
    onSubmit: () => void;
    children: ReactNode;
};

const styles = StyleSheet.create({
    form: {gap: 16},
});

export default function FormLayout({submitLabel, isPending, errorMessage, onSubmit, children}: Props) {
    return (
        <View style={styles.form}>
            {children}
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
            <Button
                label={submitLabel}
                isLoading={isPending}
                onPress={() => onSubmit()}
            />
        </View>
    );
}
