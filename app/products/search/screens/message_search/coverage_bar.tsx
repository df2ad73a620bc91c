import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Banner from '@components/banner';
import Button from '@components/button';
import Spinner from '@components/spinner';
import Text from '@components/text';
import {MIN_TARGET_SIZE} from '@constants/layout';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeCoverage} from '@search/queries/coverage';

import {useHistoryFetch} from './history_fetch';

import type {SearchCoverage} from '@search/types';

type Props = {
    roomId: string | undefined;
};

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TARGET_SIZE},
    texts: {flex: 1},
});

function formatCoverage(intl: IntlShape, {completeSinceTs, decryptingCount}: SearchCoverage): string {
    if (completeSinceTs !== undefined) {
        const date = intl.formatDate(completeSinceTs, {day: 'numeric', month: 'short', year: 'numeric'});
        const time = intl.formatTime(completeSinceTs, {format: 'clock'});
        return intl.formatMessage({id: 'search.coverage.partial', defaultMessage: 'Covers messages back to {date}, {time}'}, {date, time});
    }
    return decryptingCount > 0 ?
            intl.formatMessage({id: 'search.coverage.decrypting', defaultMessage: 'Decrypting {count, plural, one {# message} other {# messages}}…'}, {count: decryptingCount}) :
            intl.formatMessage({id: 'search.coverage.complete', defaultMessage: 'Covers the whole history'});
}

function formatFetchedCount(intl: IntlShape, count: number): string {
    return intl.formatMessage({id: 'search.coverage.fetched', defaultMessage: '{count, plural, one {# older message} other {# older messages}} fetched'}, {count});
}

function formatUndecryptableCount(intl: IntlShape, count: number): string {
    return intl.formatMessage({id: 'search.coverage.undecryptable', defaultMessage: "Except {count, plural, one {# message} other {# messages}} that this device can't decrypt"}, {count});
}

/** Says how far back the search looks, and extends that on request. */
export default function CoverageBar({roomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const {data: coverage} = useLiveQuery(useMemo(() => observeCoverage(session, roomId), [session, roomId]));
    const {isFetching, fetchedCount, errorMessage, startFetch, stopFetch} = useHistoryFetch(roomId);
    if (!coverage) {
        return <View style={styles.bar} />;
    }

    const {undecryptableCount} = coverage;
    return (
        <>
            <View style={styles.bar}>
                {isFetching && <Spinner />}
                <View
                    role='status'
                    aria-busy={isFetching}
                    style={styles.texts}
                >
                    <Text
                        variant='secondary'
                        color='secondaryText'
                    >
                        {formatCoverage(intl, coverage)}
                    </Text>
                    {(isFetching || undecryptableCount > 0) && (
                        <Text
                            variant='caption'
                            color='secondaryText'
                        >
                            {isFetching ? formatFetchedCount(intl, fetchedCount) : formatUndecryptableCount(intl, undecryptableCount)}
                        </Text>
                    )}
                </View>
                {coverage.completeSinceTs !== undefined && (
                    <Button
                        variant='link'
                        size='compact'
                        label={isFetching ?
                                intl.formatMessage({id: 'search.coverage.stop', defaultMessage: 'Stop'}) :
                                intl.formatMessage({id: 'search.coverage.extend', defaultMessage: 'Search older'})}
                        onPress={isFetching ? stopFetch : startFetch}
                    />
                )}
            </View>
            {errorMessage !== undefined && (
                <Banner
                    tone='error'
                    message={errorMessage}
                />
            )}
        </>
    );
}
