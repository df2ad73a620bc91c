import {defineMessage, type MessageDescriptor} from 'react-intl';

import RoomList from '@screens/room_list';
import Settings from '@screens/settings';

import type {IconName} from '@components/icon';
import type {HomeTabParams} from '@typings/navigation';
import type {ComponentType} from 'react';

export type HomeTab = {
    name: keyof HomeTabParams;
    label: MessageDescriptor;
    icon: IconName;
    activeIcon: IconName;
    Content: ComponentType<{openRoomId?: string}>;

    /** Shown beside the sidebar while no screen is open. */
    hint: MessageDescriptor;
};

export const HOME_TABS: [HomeTab, ...HomeTab[]] = [
    {
        name: 'Chats',
        label: defineMessage({id: 'home.chats', defaultMessage: 'Chats'}),
        icon: 'message-text-outline',
        activeIcon: 'message-text',
        Content: RoomList,
        hint: defineMessage({id: 'home.chats.hint', defaultMessage: 'Choose a conversation, or start one with the plus button.'}),
    },
    {
        name: 'Settings',
        label: defineMessage({id: 'home.settings', defaultMessage: 'Settings'}),
        icon: 'cog-outline',
        activeIcon: 'cog',
        Content: Settings,
        hint: defineMessage({id: 'home.settings.hint', defaultMessage: 'Your account and settings are in the sidebar.'}),
    },
];

/** `name` is undefined until the tab navigator has navigated, and the first tab is then active. */
export function findTab(name: string | undefined): HomeTab {
    return HOME_TABS.find((tab) => tab.name === name) ?? HOME_TABS[0];
}
