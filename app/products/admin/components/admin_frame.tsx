import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useAdminFlag} from '@admin/hooks/admin_flag';
import Button from '@components/button';
import EmptyState from '@components/empty_state';
import Header from '@components/header';
import {COMMON_MESSAGES} from '@i18n/common_messages';

import QueryResult from './query_result';

import type {MainNavigation} from '@typings/navigation';

type Props = {
    title: string;
    subtitle?: string;

    /** A bottom bar covers the safe area inset itself. */
    hasBottomBar?: boolean;
    testID: string;
    children: ReactNode;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

/** The header of a console screen. It mounts `children` only while the server reports the admin flag. */
export default function AdminFrame({title, subtitle, hasBottomBar = false, testID, children}: Props) {
    const intl = useIntl();
    const navigation = useNavigation<MainNavigation>();
    const flagQuery = useAdminFlag();
    useEffect(() => navigation.setOptions({title}), [navigation, title]);

    if (flagQuery.data === false) {
        return (
            <EmptyState
                icon='shield-lock-outline'
                title={intl.formatMessage({id: 'admin.denied.title', defaultMessage: 'For administrators only'})}
                description={intl.formatMessage({id: 'admin.denied.description', defaultMessage: "Your account isn't an administrator of this organisation. An administrator can change that."})}
            >
                <Button
                    label={intl.formatMessage(COMMON_MESSAGES.close)}
                    onPress={() => navigation.popToTop()}
                />
            </EmptyState>
        );
    }

    return (
        <SafeAreaView
            edges={hasBottomBar ? [] : ['bottom']}
            style={styles.screen}
            testID={testID}
        >
            <Header
                title={title}
                subtitle={subtitle}
                onBack={() => navigation.goBack()}
            />
            <QueryResult query={flagQuery}>{() => children}</QueryResult>
        </SafeAreaView>
    );
}
