import {defineMessages, useIntl, type IntlShape, type MessageDescriptor} from 'react-intl';

import {changeJoinRule} from '@actions/remote/room_settings';
import {isListableJoinRule} from '@chancery/protocol/room_settings';
import ChoiceCard, {type Choice} from '@components/choice_card';
import {useSession} from '@context/session';
import {JOIN_RULE_MESSAGES, ROOM_MESSAGES} from '@i18n/room_messages';

import type {JoinRule} from '@chancery/protocol/events';
import type {Confirmation} from '@components/confirmation_dialog';
import type {IconName} from '@components/icon';
import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
};

const DESCRIPTIONS = defineMessages({
    invite: {id: 'room_security.join_rule.invite', defaultMessage: 'Only people who are invited'},
    knock: {id: 'room_security.join_rule.knock', defaultMessage: 'People find the room in the directory and wait for approval'},
    public: {id: 'room_security.join_rule.public', defaultMessage: 'Anyone in your organisation'},
    federatedPublic: {id: 'room_security.join_rule.federated_public', defaultMessage: 'Anyone in your organisation or a connected one'},
    other: {id: 'room_security.join_rule.other', defaultMessage: 'Set with another Matrix app'},
});

const NOTES = defineMessages({
    federated: {id: 'room_security.federated', defaultMessage: 'People from other organisations are allowed. That was fixed when the room was created.'},
    local: {id: 'room_security.local', defaultMessage: 'People from other organisations are not allowed. That was fixed when the room was created.'},
});

function buildConfirmation(intl: IntlShape, {room, settings}: RoomDetails, joinRule: JoinRule): Confirmation | undefined {
    if (joinRule === 'public') {
        return {
            title: intl.formatMessage({id: 'room_security.make_public.title', defaultMessage: 'Make this room public?'}),
            message: intl.formatMessage(
                {id: 'room_security.make_public.message', defaultMessage: 'Its name and topic will be listed in the directory. Anyone in your organisation{isFederated, select, true { or a connected one} other {}} will be able to join without an invitation.'},
                {isFederated: String(settings.isFederated)},
            ),
            confirmLabel: intl.formatMessage({id: 'room_security.make_public.confirm', defaultMessage: 'Make public'}),
        };
    }
    if (!room.isEncrypted) {
        return {
            title: intl.formatMessage({id: 'room_security.make_private.title', defaultMessage: 'This turns on encryption'}),
            message: intl.formatMessage({id: 'room_security.make_private.message', defaultMessage: "Rooms that aren't public are always end-to-end encrypted. Encryption can't be turned off again, and earlier messages stay unencrypted."}),
            confirmLabel: intl.formatMessage({id: 'room_security.make_private.confirm', defaultMessage: 'Change and encrypt'}),
        };
    }
    if (isListableJoinRule(joinRule) && !isListableJoinRule(settings.joinRule)) {
        return {
            title: intl.formatMessage({id: 'room_security.allow_requests.title', defaultMessage: 'Let people ask to join?'}),
            message: intl.formatMessage({id: 'room_security.allow_requests.message', defaultMessage: "The room's name and topic will be listed in the directory."}),
            confirmLabel: intl.formatMessage({id: 'room_security.allow_requests.confirm', defaultMessage: 'Allow requests'}),
        };
    }
    return undefined;
}

export default function JoinRuleCard({details}: Props) {
    const {room, settings: {joinRule, isFederated}, permissions: {canChangeJoinRule}} = details;
    const intl = useIntl();
    const session = useSession();
    const federationNote = isFederated ? NOTES.federated : NOTES.local;

    const buildChoice = (value: JoinRule, icon: IconName, description: MessageDescriptor): Choice<JoinRule> => ({
        value,
        icon,
        label: intl.formatMessage(JOIN_RULE_MESSAGES[value]),
        description: intl.formatMessage(description),
        confirmation: buildConfirmation(intl, details, value),
    });
    const choices = [
        buildChoice('invite', 'account-lock-outline', DESCRIPTIONS.invite),
        buildChoice('knock', 'account-question-outline', DESCRIPTIONS.knock),
        buildChoice('public', 'domain', isFederated ? DESCRIPTIONS.federatedPublic : DESCRIPTIONS.public),
    ];
    const isOfferedRule = choices.some(({value}) => value === joinRule);

    return (
        <ChoiceCard
            title={intl.formatMessage({id: 'room_security.join_rule', defaultMessage: 'Who can join'})}
            choices={isOfferedRule ? choices : [...choices, buildChoice(joinRule, 'cog-outline', DESCRIPTIONS.other)]}
            value={joinRule}
            isReadOnly={!canChangeJoinRule}
            note={intl.formatMessage(canChangeJoinRule ? federationNote : ROOM_MESSAGES.roleTooLow)}
            onChange={(value) => changeJoinRule(session, room.roomId, value)}
        />
    );
}
