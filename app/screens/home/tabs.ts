import {defineMessage, type MessageDescriptor} from 'react-intl';

import RoomList from '@screens/room_list';
import Settings from '@screens/settings';
import GeneralPane from '@screens/settings/general_pane';

import NoOpenRoom from './no_open_room';

import type {IconName} from '@components/icon';
import type {HomeTabParams} from '@typings/navigation';
import type {ComponentType} from 'react';

type HomeTab = {
    name: keyof HomeTabParams;
    label: MessageDescriptor;
    icon: IconName;
    activeIcon: IconName;
    Content: ComponentType<{openRoomId?: string}>;

    /** Shown beside the sidebar while no screen is open. */
    DefaultPane: ComponentType;
};

export const HOME_TABS: [HomeTab, ...HomeTab[]] = [
    {
        name: 'Chats',
        label: defineMessage({id: 'home.chats', defaultMessage: 'Chats'}),
        icon: 'message-text-outline',
        activeIcon: 'message-text',
        Content: RoomList,
        DefaultPane: NoOpenRoom,
    },
    {
        name: 'Settings',
        label: defineMessage({id: 'home.settings', defaultMessage: 'Settings'}),
        icon: 'cog-outline',
        activeIcon: 'cog',
        Content: Settings,
        DefaultPane: GeneralPane,
    },
];

/** `name` is undefined until the tab navigator has navigated, and the first tab is then active. */
export function findTab(name: string | undefined): HomeTab {
    return HOME_TABS.find((tab) => tab.name === name) ?? HOME_TABS[0];
}
