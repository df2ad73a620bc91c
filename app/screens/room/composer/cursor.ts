import {useState} from 'react';

import type {TextInputProps} from 'react-native';

/** Tracks an input's cursor. The input's selection is controlled only from `moveCursor` until its next change. */
export function useCursor() {
    const [{offset, isControlled}, setState] = useState({offset: 0, isControlled: false});
    const selectionProps: Pick<TextInputProps, 'onChange' | 'onSelectionChange' | 'selection'> = {
        selection: isControlled ? {start: offset, end: offset} : undefined,
        onChange: () => setState((state) => ({...state, isControlled: false})),
        onSelectionChange: (event) => setState({offset: event.nativeEvent.selection.end, isControlled: false}),
    };

    return {cursor: offset, selectionProps, moveCursor: (nextOffset: number) => setState({offset: nextOffset, isControlled: true})};
}
