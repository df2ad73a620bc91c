import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {formatTimestamp} from '@admin/utils/timestamps';
import Text from '@components/text';
import {createStylesHook} from '@context/theme';
import {sanitizeLabel} from '@utils/untrusted_text';

import {formatAuditDetail} from './detail_text';
import {ACTION_MESSAGES, SOURCE_MESSAGES} from './messages';

import type {AuditEntry} from '@chancery/protocol/audit_api';

const MAX_FIELD_LENGTH = 1_000;

const useStyles = createStylesHook((theme) => ({
    row: {gap: 2, marginHorizontal: 16, paddingVertical: 12, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
}));

export default function EntryRow({entry: {ts, source, actorId, action, userId, roomId, roomName, detail}}: {entry: AuditEntry}) {
    const intl = useIntl();
    const styles = useStyles();
    const subjects = [userId, roomName ?? roomId].flatMap((field) => sanitizeLabel(field, MAX_FIELD_LENGTH) ?? []);
    const detailLabel = sanitizeLabel(detail, MAX_FIELD_LENGTH);

    return (
        <View
            accessible={true}
            style={styles.row}
            testID='admin.audit.entry'
        >
            <Text color='headerText'>{intl.formatMessage(ACTION_MESSAGES[action])}</Text>
            {subjects.length > 0 && <Text variant='secondary'>{subjects.join(' · ')}</Text>}
            {detailLabel !== undefined && <Text variant='secondary'>{formatAuditDetail(intl, action, detailLabel)}</Text>}
            <Text
                variant='caption'
                color='secondaryText'
            >
                {intl.formatMessage(SOURCE_MESSAGES[source], {time: formatTimestamp(intl, ts), actorId})}
            </Text>
        </View>
    );
}
