import {Platform, type Role} from 'react-native';

// React Native's types lack this role, which React Native Web passes to the DOM.
export const LISTBOX_ROLE = Platform.OS === 'web' ? 'listbox' as Role : 'list';

export const ARROW_KEY_OFFSETS = new Map([['ArrowDown', 1], ['ArrowUp', -1]]);
