import {useEffect, useState} from 'react';

import SwitcherPanel from './switcher_panel';

/** Opens on Ctrl-K or Cmd-K. For browsers only: React Native has no events for keys that are pressed outside a field. */
export default function QuickSwitcher() {
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        const handleKeyDown = (event: KeyboardEvent) => {
            if ((event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey && event.key.toLowerCase() === 'k') {
                event.preventDefault();
                setIsOpen((wasOpen) => !wasOpen);
            }
        };

        // Text inputs stop key events from bubbling.
        document.addEventListener('keydown', handleKeyDown, {capture: true});
        return () => document.removeEventListener('keydown', handleKeyDown, {capture: true});
    }, []);

    return isOpen && <SwitcherPanel onClose={() => setIsOpen(false)} />;
}
