import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import Button from '@components/button';
import Icon from '@components/icon';
import Text from '@components/text';
import {formatDeviceName} from '@encryption/sessions/device_name';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';
import {useCurrentDayTs} from '@hooks/current_day';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {formatDay} from '@utils/dates';

import type {OwnDevice} from '@encryption/sessions/actions';

type Props = {
    device: OwnDevice;
    isVerifying?: boolean;
    isSigningOut?: boolean;
    onVerify?: () => void;
    onSignOut?: () => void;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingStart: 16, paddingEnd: 4},
    summary: {flexDirection: 'row', flexGrow: 1, flexBasis: 280, gap: 16, paddingVertical: 12, paddingEnd: 12},
    texts: {flex: 1},
    buttons: {flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end', marginStart: 'auto'},
});

export default function DeviceRow({device, isVerifying, isSigningOut, onVerify, onSignOut}: Props) {
    const intl = useIntl();
    const nowTs = useCurrentDayTs();
    const {deviceId, lastSeenTs, lastSeenAddress, trust} = device;
    const name = formatDeviceName(intl, device.displayName);
    const trustColor = trust === 'verified' ? 'successText' : 'errorText';

    return (
        <View
            role='group'
            aria-label={name}
            style={styles.row}
            testID='sessions.row'
        >
            <View style={styles.summary}>
                <Icon
                    name={trust === 'verified' ? 'shield-check' : 'shield-alert'}
                    color={trustColor}
                />
                <View style={styles.texts}>
                    <Text>{name}</Text>
                    <Text
                        variant='secondaryStrong'
                        color={trustColor}
                    >
                        {intl.formatMessage(VERIFICATION_MESSAGES[trust])}
                    </Text>
                    <Text
                        variant='secondary'
                        color='secondaryText'
                    >
                        {intl.formatMessage(
                            {id: 'sessions.last_seen', defaultMessage: 'Last seen: {day}, {time}'},
                            {day: formatDay(intl, lastSeenTs, nowTs), time: intl.formatTime(lastSeenTs, {format: 'clock'})},
                        )}
                    </Text>
                    <Text
                        variant='caption'
                        color='secondaryText'
                        selectable={true}
                    >
                        {intl.formatMessage({id: 'sessions.details', defaultMessage: 'ID {deviceId} · {lastSeenAddress}'}, {deviceId, lastSeenAddress})}
                    </Text>
                </View>
            </View>
            <View style={styles.buttons}>
                {onVerify && trust === 'unverified' && (
                    <Button
                        variant='link'
                        size='compact'
                        label={intl.formatMessage(VERIFICATION_MESSAGES.verify)}
                        isLoading={isVerifying}
                        onPress={onVerify}
                    />
                )}
                {onSignOut && (
                    <Button
                        variant='dangerLink'
                        size='compact'
                        label={intl.formatMessage(COMMON_MESSAGES.signOut)}
                        isLoading={isSigningOut}
                        onPress={onSignOut}
                    />
                )}
            </View>
        </View>
    );
}
