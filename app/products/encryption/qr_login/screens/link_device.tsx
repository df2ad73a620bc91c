import {useIntl} from 'react-intl';

import Button from '@components/button';
import ScreenFrame from '@components/screen_frame';
import StepView from '@components/step_view';
import {useSession} from '@context/session';
import {SESSION_MESSAGES} from '@encryption/sessions/messages';
import {VERIFICATION_MESSAGES} from '@encryption/verification/messages';

import {approveQrLogin} from '../approve_login';
import QrLoginFlow from '../components/qr_login_flow';

import type {MainScreenProps} from '@typings/navigation';

export default function LinkDevice({navigation}: MainScreenProps<'LinkDevice'>) {
    const intl = useIntl();
    const session = useSession();
    return (
        <ScreenFrame
            title={intl.formatMessage(SESSION_MESSAGES.linkDevice)}
            testID='link_device.screen'
        >
            <QrLoginFlow
                title={intl.formatMessage({id: 'link_device.title', defaultMessage: 'Sign in on a new device'})}
                directions={intl.formatMessage(
                    {id: 'link_device.directions', defaultMessage: 'On the new device, open Chancery, enter {serverName} and choose "Sign in with a QR code".'},
                    {serverName: session.account.server.name},
                )}
                runLogin={(options) => approveQrLogin(session, options)}
            >
                <StepView
                    icon='check-circle-outline'
                    tone='success'
                    title={intl.formatMessage({id: 'link_device.done.title', defaultMessage: 'Sign-in approved'})}
                    description={intl.formatMessage({id: 'link_device.done.description', defaultMessage: 'Finish on the new device. It will be verified, with your messages.'})}
                >
                    <Button
                        label={intl.formatMessage(VERIFICATION_MESSAGES.done)}
                        onPress={() => navigation.goBack()}
                    />
                </StepView>
            </QrLoginFlow>
        </ScreenFrame>
    );
}
