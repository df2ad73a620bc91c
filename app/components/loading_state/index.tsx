import {StyleSheet, View} from 'react-native';

import Spinner from '@components/spinner';

const styles = StyleSheet.create({
    container: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24},
});

export default function LoadingState() {
    return (
        <View style={styles.container}>
            <Spinner size='large' />
        </View>
    );
}
