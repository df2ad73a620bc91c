import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Header from '@components/header';

import type {ReactNode} from 'react';

type Props = {
    title: string;
    testID: string;
    children: ReactNode;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

export default function RecoveryFrame({title, testID, children}: Props) {
    const navigation = useNavigation();
    return (
        <View
            style={styles.screen}
            testID={testID}
        >
            <Header
                title={title}
                onBack={() => navigation.goBack()}
            />
            {children}
        </View>
    );
}
