// The current call's bar overlays the top of the app and adds its height to the top safe area inset. Screens thereby
// make room for it while keeping their frames, on which keyboard avoidance depends.

import {useEffect, useEffectEvent, useMemo, useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useShallow} from 'zustand/react/shallow';

import {dismissCallOutcome} from '@calls/actions';
import {selectAlertingRings} from '@calls/alerting_rings';
import {useCallStore} from '@calls/hooks';
import {AlertContext} from '@components/overlay/alert_context';
import {useSession} from '@context/session';
import {DarkThemeProvider} from '@context/theme';
import {useAnnouncement} from '@hooks/announcement';
import {useIsWideLayout} from '@hooks/wide_layout';

import IncomingCallCard from './incoming_call_card';
import OngoingCallBar from './ongoing_call_bar';

import type {CallOutcome} from '@calls/types';

type Props = {
    focusedRouteName: string | undefined;
    onOpenScreen: (name: 'Call' | 'VerifyDevice') => void;
    children: ReactNode;
};

const MARGIN = 8;

/** Other outcomes stay until the person closes them. */
const DISMISSAL_DELAYS_MS: Partial<Record<CallOutcome['reason'], number>> = {left: 0, remote_hangup: 2_000};

const styles = StyleSheet.create({
    layout: {flex: 1},
    rings: {position: 'absolute', zIndex: 2, end: MARGIN, gap: MARGIN},
    narrowRings: {start: MARGIN},
    wideRings: {width: 380},
});

export default function CallLayout({focusedRouteName, onOpenScreen, children}: Props) {
    const intl = useIntl();
    const session = useSession();
    const isWide = useIsWideLayout();
    const insets = useSafeAreaInsets();
    const rings = useCallStore(useShallow(selectAlertingRings));
    const call = useCallStore((state) => state.call);
    const [barHeight, setBarHeight] = useState(0);
    const hasBar = call !== undefined && focusedRouteName !== 'Call';
    const contentInsets = useMemo(() => (hasBar ? {...insets, top: Math.max(barHeight, insets.top)} : insets), [hasBar, barHeight, insets]);
    const partyId = call?.partyId;
    const dismissalDelayMs = call?.outcome && DISMISSAL_DELAYS_MS[call.outcome.reason];

    const lastRing = rings.at(-1);
    useAnnouncement(lastRing && intl.formatMessage({id: 'calls.incoming.announcement', defaultMessage: '{name} is calling'}, {name: lastRing.callerName}));

    const showNewCall = useEffectEvent(() => {
        Keyboard.dismiss();
        onOpenScreen('Call');
    });
    useEffect(() => {
        if (partyId !== undefined) {
            showNewCall();
        }
    }, [partyId]);

    useEffect(() => {
        const timer = dismissalDelayMs === undefined ? undefined : setTimeout(() => dismissCallOutcome(session), dismissalDelayMs);
        return () => clearTimeout(timer);
    }, [session, dismissalDelayMs]);

    const renderRings = (closeOverlay?: () => void) => rings.length > 0 && (
        <DarkThemeProvider>
            <View style={[styles.rings, isWide ? styles.wideRings : styles.narrowRings, {top: contentInsets.top + MARGIN}]}>
                {rings.map((ring) => (
                    <IncomingCallCard
                        key={ring.eventId}
                        ring={ring}
                        onRespond={closeOverlay}
                        onVerify={focusedRouteName === 'VerifyDevice' ? undefined : () => onOpenScreen('VerifyDevice')}
                    />
                ))}
            </View>
        </DarkThemeProvider>
    );

    return (
        <View style={styles.layout}>
            {renderRings()}
            {hasBar && (
                <DarkThemeProvider>
                    <OngoingCallBar
                        call={call}
                        onOpen={() => onOpenScreen('Call')}
                        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
                    />
                </DarkThemeProvider>
            )}
            <AlertContext value={renderRings}>
                <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
            </AlertContext>
        </View>
    );
}
