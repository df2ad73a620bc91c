import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';
import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {QR_CODE_COLORS} from '@constants/theme';

type Props = {
    code: number[];
};

const CODE_SIZE = 224;

const styles = StyleSheet.create({
    container: {alignItems: 'center', gap: 8},
    caption: {textAlign: 'center'},

    // The padding is the quiet zone of four modules.
    frame: {padding: 24, borderRadius: RADIUS.card, backgroundColor: QR_CODE_COLORS.background},
});

/** Draws the bytes of a verification or login code. */
export default function QrCode({code}: Props) {
    const intl = useIntl();

    // The library passes `value` to `qrcode`, which accepts byte segments. Its types declare only strings.
    const value = useMemo(() => [{data: code, mode: 'byte'}] as unknown as string, [code]);

    return (
        <View style={styles.container}>
            <View
                role='img'
                accessible={true}
                aria-label={intl.formatMessage({id: 'qr_code.label', defaultMessage: 'QR code'})}
                style={styles.frame}
            >
                <QRCode
                    value={value}
                    size={CODE_SIZE}
                    ecl='L'
                    color={QR_CODE_COLORS.foreground}
                    backgroundColor={QR_CODE_COLORS.background}
                />
            </View>
            <Text
                variant='caption'
                color='secondaryText'
                style={styles.caption}
            >
                {intl.formatMessage({id: 'qr_code.lifetime', defaultMessage: 'This code works once, for {minutes} minutes.'}, {minutes: QR_CODE_LIFETIME_MS / 60_000})}
            </Text>
        </View>
    );
}
