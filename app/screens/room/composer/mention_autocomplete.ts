import {useId, useMemo, useState} from 'react';

import {ARROW_KEY_OFFSETS} from '@constants/listbox';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeMentionCandidates, type MentionCandidate} from '@queries/mentions';
import {findMentionQuery, insertMention} from '@utils/markup/mentions';
import {toSearchKey} from '@utils/search_key';

import {useCursor} from './cursor';

import type {ComposedText} from '@utils/markup/types';

const MAX_SUGGESTION_COUNT = 5;

/** Candidates with a word that starts with `term` come before those that only contain it. */
function rankCandidates(candidates: MentionCandidate[], term: string): MentionCandidate[] {
    const key = toSearchKey(term);
    const startsWord = ({searchKey}: MentionCandidate) => searchKey.split(/[\s@]/).some((word) => word.startsWith(key));
    const matches = candidates.filter(({searchKey}) => searchKey.includes(key));
    return [...matches.filter(startsWord), ...matches.filter((candidate) => !startsWord(candidate))].slice(0, MAX_SUGGESTION_COUNT);
}

function useSuggestions(roomId: string, term: string | undefined, onSelect: (candidate: MentionCandidate) => void) {
    const session = useSession();
    const [state, setState] = useState({term, selectedIndex: 0, isDismissed: false});
    if (state.term !== term) {
        setState({term, selectedIndex: 0, isDismissed: state.isDismissed && term !== undefined});
    }

    const isActive = term !== undefined && !state.isDismissed;
    const candidatesQuery = useMemo(() => observeMentionCandidates(session, roomId, isActive), [session, roomId, isActive]);
    const {data: candidates} = useLiveQuery(candidatesQuery);
    const suggestions = useMemo(() => rankCandidates(candidates ?? [], term ?? ''), [candidates, term]);
    const selectedIndex = Math.min(state.selectedIndex, suggestions.length - 1);

    /** Returns true if the suggestions consumed `key`. */
    const handleKey = (key: string): boolean => {
        const selected = suggestions[selectedIndex];
        const offset = ARROW_KEY_OFFSETS.get(key);
        if (selected && offset) {
            setState({...state, selectedIndex: (selectedIndex + offset + suggestions.length) % suggestions.length});
        } else if (selected && (key === 'Enter' || key === 'Tab')) {
            onSelect(selected);
        } else if (selected && key === 'Escape') {
            setState({...state, isDismissed: true});
        } else {
            return false;
        }
        return true;
    };

    return {suggestions, selectedIndex, handleKey};
}

/** Suggests people for the `@` before the cursor. `onComplete` receives the text with the selected one inserted. */
export function useMentionAutocomplete(roomId: string, composed: ComposedText, onComplete: (completed: ComposedText) => void) {
    const id = useId();
    const {cursor, selectionProps, moveCursor} = useCursor();
    const query = findMentionQuery(composed.text, cursor);
    const isComplete = composed.mentions.some(({label}) => label.slice(1) === query?.term);

    const selectCandidate = ({label, person}: MentionCandidate) => {
        if (query) {
            onComplete(insertMention(composed, query, label, person?.userId));
            moveCursor(query.start + label.length + 1);
        }
    };

    const {suggestions, selectedIndex, handleKey} = useSuggestions(roomId, isComplete ? undefined : query?.term, selectCandidate);
    return {
        inputProps: {...selectionProps, ...suggestions.length > 0 && {'aria-controls': id, 'aria-activedescendant': id + selectedIndex}},
        listProps: {id, suggestions, selectedIndex, onSelect: selectCandidate},
        handleKey,
    };
}
