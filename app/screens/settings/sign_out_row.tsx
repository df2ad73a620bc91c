import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import OptionRow from '@components/option_row';
import SignOutDialog from '@components/sign_out_dialog';
import {useSession} from '@context/session';
import {finishBackup} from '@encryption/recovery/actions';
import SignOutWarning from '@encryption/recovery/components/sign_out_warning';
import {useLiveQuery} from '@hooks/live_query';
import {useOpenScreen} from '@hooks/open_screen';
import {COMMON_MESSAGES} from '@i18n/common_messages';
import {observeUnsentCount} from '@queries/send_queue';

export default function SignOutRow() {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const {data: unsentCount = 0} = useLiveQuery(useMemo(() => observeUnsentCount(session), [session]));

    const setUpRecoveryKey = () => {
        setIsDialogOpen(false);
        openScreen('SetUpRecoveryKey');
    };

    return (
        <>
            <OptionRow
                icon='logout'
                label={intl.formatMessage(COMMON_MESSAGES.signOut)}
                isDestructive={true}
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <SignOutDialog
                    finishBackup={() => finishBackup(session)}
                    onClose={() => setIsDialogOpen(false)}
                >
                    <SignOutWarning onSetUp={setUpRecoveryKey} />
                    {unsentCount > 0 && (
                        <Banner
                            tone='error'
                            message={intl.formatMessage(
                                {id: 'sign_out.unsent', defaultMessage: '{unsentCount, plural, one {# message has} other {# messages have}} not been sent and will be lost.'},
                                {unsentCount},
                            )}
                        />
                    )}
                </SignOutDialog>
            )}
        </>
    );
}
