import {defineMessages, type MessageDescriptor} from 'react-intl';

import {deactivateUser, reactivateUser, setAdminFlag} from '@admin/actions/users';
import {isGuestUser} from '@chancery/protocol/guest_api';

import type {AdminUser} from '@chancery/protocol/admin_api';
import type {IconName} from '@components/icon';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

type AccessCommand = {
    icon: IconName;
    isDestructive?: boolean;
    messages: Record<'confirm' | 'label' | 'message' | 'title', MessageDescriptor>;
    run: (session: SessionContext, userId: string) => Promise<ActionResult>;
};

const GRANT_ADMIN: AccessCommand = {
    icon: 'shield-account-outline',
    messages: defineMessages({
        label: {id: 'admin.grant.label', defaultMessage: 'Make administrator'},
        title: {id: 'admin.grant.title', defaultMessage: 'Make {name} an administrator?'},
        message: {id: 'admin.grant.message', defaultMessage: "They will be able to manage every account, including yours, every room and the policy. It doesn't let them read encrypted messages."},
        confirm: {id: 'admin.grant.confirm', defaultMessage: 'Make admin'},
    }),
    run: (session, userId) => setAdminFlag(session, userId, true),
};

const REVOKE_ADMIN: AccessCommand = {
    icon: 'shield-off-outline',
    messages: defineMessages({
        label: {id: 'admin.revoke.label', defaultMessage: 'Remove as administrator'},
        title: {id: 'admin.revoke.title', defaultMessage: 'Remove {name} as administrator?'},
        message: {id: 'admin.revoke.message', defaultMessage: 'The admin console closes for this account at once. Its rooms and messages stay as they are.'},
        confirm: {id: 'admin.revoke.confirm', defaultMessage: 'Remove'},
    }),
    run: (session, userId) => setAdminFlag(session, userId, false),
};

const DEACTIVATE: AccessCommand = {
    icon: 'account-off-outline',
    isDestructive: true,
    messages: defineMessages({
        label: {id: 'admin.deactivate.label', defaultMessage: 'Deactivate account'},
        title: {id: 'admin.deactivate.title', defaultMessage: 'Deactivate {name}?'},
        message: {id: 'admin.deactivate.message', defaultMessage: "They lose access at once, and their devices erase all messages. They leave every room; where they are the only admin, another member takes over. What they have sent stays. Reactivating the account doesn't bring back its rooms."},
        confirm: {id: 'admin.deactivate.confirm', defaultMessage: 'Deactivate'},
    }),
    run: deactivateUser,
};

const REACTIVATE: AccessCommand = {
    icon: 'account-reactivate-outline',
    messages: defineMessages({
        label: {id: 'admin.reactivate.label', defaultMessage: 'Reactivate account'},
        title: {id: 'admin.reactivate.title', defaultMessage: 'Reactivate {name}?'},
        message: {id: 'admin.reactivate.message', defaultMessage: 'They can sign in again the way they did before. They need new invitations to their rooms.'},
        confirm: {id: 'admin.reactivate.confirm', defaultMessage: 'Reactivate'},
    }),
    run: reactivateUser,
};

export function listAccessCommands({userId, isAdmin, status}: AdminUser): AccessCommand[] {
    if (status === 'deactivated') {
        return [REACTIVATE];
    }
    if (isGuestUser(userId)) {
        return [DEACTIVATE];
    }
    return [isAdmin ? REVOKE_ADMIN : GRANT_ADMIN, DEACTIVATE];
}
