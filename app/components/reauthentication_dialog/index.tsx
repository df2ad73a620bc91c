import {useStore} from 'zustand';

import {useSession} from '@context/session';

import CodeDialog from './code_dialog';
import PasswordDialog from './password_dialog';
import SsoDialog from './sso_dialog';

const DIALOGS_BY_METHOD = {password: PasswordDialog, code: CodeDialog, sso: SsoDialog};

/** Mounted once. It opens whenever the server challenges a request made through `runWithReauthentication`. */
export default function ReauthenticationDialog() {
    const prompt = useStore(useSession().store, (state) => state.reauthentication);
    if (!prompt) {
        return null;
    }

    const MethodDialog = DIALOGS_BY_METHOD[prompt.challenge.method];
    return <MethodDialog prompt={prompt} />;
}
