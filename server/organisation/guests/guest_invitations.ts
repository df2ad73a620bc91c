import {UserEntity} from '#database/entities/accounts';
import {loadAccountTranslator} from '#i18n/translator';
import {recordAudit} from '#organisation/audit_log';
import {toStateTuple} from '#rooms/protocol/pdu';
import {assertJoined, loadPowerLevels, loadStateEvent} from '#rooms/room_state';
import {deriveUsername} from '#sign_in/usernames';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {GUEST_USERNAME_PREFIX, GuestErrcode, isGuestUser} from '@chancery/protocol/guest_api';
import {getUserLevel} from '@chancery/protocol/power_levels';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import {buildInvitationMail} from './invitation_mail.ts';

import type {AccountData} from '#accounts/account_data';
import type {Users} from '#accounts/users';
import type {Translator} from '#i18n/translator';
import type {Mailer} from '#mail/mailer';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomServices} from '#rooms/room_services';
import type {Room} from '#rooms/store/room';
import type {Infrastructure} from '#services';
import type {GuestInvite, GuestInviteResponse} from '@chancery/protocol/guest_api';

type Dependencies = Infrastructure & {accountData: AccountData; graph: RoomGraph; mailer: Mailer; rooms: RoomServices; users: Users};
type InviteRequest = GuestInvite & {roomId: string; inviterId: string; translator: Translator};

function assertInvitable(room: Room, userId: string): void {
    const membership = room.states.getMembership(room.currentStateId, userId);
    if (membership === 'join' || membership === 'ban') {
        const errcode = membership === 'join' ? GuestErrcode.InviteeJoined : GuestErrcode.InviteeBanned;
        throw new MatrixError(403, errcode, `The membership of ${userId} is ${membership}`);
    }
}

export class GuestInvitations {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    async isEnabled(): Promise<boolean> {
        const {mailer, policy} = this.#dependencies;
        return mailer.isConfigured && (await policy.getPolicy()).guestAccess;
    }

    /** Repeating a request sends the mail again, and adds neither an account nor an event. */
    async inviteByEmail(request: InviteRequest): Promise<GuestInviteResponse> {
        const {graph, rateLimiter, rooms} = this.#dependencies;
        const {roomId, inviterId, email} = request;
        const room = await graph.getLatestRoom(roomId);
        await this.#assertCanInvite(room, inviterId);
        await rateLimiter.consume('invitationMail', email);

        const userId = await this.#findOrCreateAccount(request);
        assertInvitable(room, userId);
        await rooms.membership.changeMembership({roomId, sender: inviterId, target: userId}, 'invite');
        return {userId, mailDelivery: isGuestUser(userId) ? await this.#mailInvitation(room, userId, request) : 'not_applicable'};
    }

    /** The room's rules apply to the invite in any case. Checking them first keeps a refused request from creating an account. */
    async #assertCanInvite(room: Room, inviterId: string): Promise<void> {
        if (!await this.isEnabled()) {
            throw new MatrixError(403, GuestErrcode.AccessDisabled, 'Guest access is off, or CHANCERY_SMTP_URL is not set');
        }

        assertJoined(room, inviterId);
        const levels = await loadPowerLevels(this.#dependencies.graph.events, room);
        if (getUserLevel(levels, inviterId) < levels.invite) {
            throw new MatrixError(403, 'M_FORBIDDEN', `Inviting requires power level ${levels.invite}`);
        }
    }

    /** Stream writes are serialised across processes, so concurrent invitations of one address create one account. */
    #findOrCreateAccount({email, displayName, inviterId}: InviteRequest): Promise<string> {
        const {stream, users} = this.#dependencies;
        return stream.write(async (transaction) => {
            const user = await transaction.manager.findOneBy(UserEntity, {email});
            if (!user) {
                const username = await users.findFreeUsername(transaction, GUEST_USERNAME_PREFIX + deriveUsername([displayName, email]));
                const userId = await users.insertUser(transaction, {username, displayName, email});
                await recordAudit(transaction, {source: 'invitation', userId: inviterId}, {action: 'user_created', userId, detail: email});
                return userId;
            }
            if (user.deactivatedTs !== null) {
                throw new MatrixError(403, 'M_USER_DEACTIVATED', `The account of ${email} is deactivated`);
            }
            return user.userId;
        });
    }

    async #mailInvitation(room: Room, guestId: string, request: InviteRequest): Promise<'sent' | 'failed'> {
        const {accountData, graph, mailer, settings, users} = this.#dependencies;
        const {email, displayName, inviterId} = request;
        const translator = await loadAccountTranslator(accountData, guestId) ?? request.translator;
        const roomName = (await loadStateEvent(graph.events, room, toStateTuple(EventType.Name, '')))?.pdu.content.name;
        const mail = buildInvitationMail({
            email,
            guestName: displayName,
            inviterId,
            inviterName: (await users.getProfiles([inviterId])).get(inviterId)?.displayname ?? inviterId,
            roomName: typeof roomName === 'string' ? roomName : undefined,
        }, settings, translator);

        try {
            await mailer.sendMail(email, mail);
            return 'sent';
        } catch (error) {
            if (error instanceof MatrixError && error.errcode === SignInErrcode.MailUnavailable) {
                return 'failed';
            }
            throw error;
        }
    }
}
