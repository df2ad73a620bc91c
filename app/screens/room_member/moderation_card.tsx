import {useState} from 'react';
import {useIntl} from 'react-intl';

import {moderateMember} from '@actions/remote/moderation';
import Card from '@components/card';
import ConfirmationDialog from '@components/confirmation_dialog';
import OptionRow from '@components/option_row';
import {useSession} from '@context/session';

import {listModerationCommands, type ModerationCommand} from './moderation_commands';

import type {MemberPermissions, RoomMember} from '@typings/room_details';

type Props = {
    roomId: string;
    member: RoomMember;
    permissions: MemberPermissions;
};

function isDestructiveCommand({action}: ModerationCommand): boolean {
    return action === 'kick' || action === 'ban';
}

export default function ModerationCard({roomId, member: {userId, displayName, membership}, permissions}: Props) {
    const intl = useIntl();
    const session = useSession();
    const [selectedCommand, setSelectedCommand] = useState<ModerationCommand>();
    const commands = listModerationCommands(membership, permissions);

    return (
        <>
            {commands.length > 0 && (
                <Card>
                    {commands.map((command) => (
                        <OptionRow
                            key={command.action}
                            icon={command.icon}
                            label={intl.formatMessage(command.label)}
                            isDestructive={isDestructiveCommand(command)}
                            onPress={() => setSelectedCommand(command)}
                        />
                    ))}
                </Card>
            )}
            {selectedCommand && (
                <ConfirmationDialog
                    title={intl.formatMessage(selectedCommand.title, {displayName})}
                    message={intl.formatMessage(selectedCommand.message)}
                    confirmLabel={intl.formatMessage(selectedCommand.label)}
                    isDestructive={isDestructiveCommand(selectedCommand)}
                    onConfirm={() => moderateMember(session, roomId, userId, selectedCommand.action)}
                    onClose={() => setSelectedCommand(undefined)}
                />
            )}
        </>
    );
}
