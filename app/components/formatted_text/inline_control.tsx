import {Text, type TextProps, type ViewProps} from 'react-native';

import {useTextOptions} from './context';

type Props = Pick<TextProps, 'children' | 'style'> & {
    onPress: () => void;
};

/** Text within a line that can be pressed, or focused and activated with Enter. */
export default function InlineControl({onPress, ...props}: Props) {
    const {onLongPress} = useTextOptions();

    // React Native declares these props only for views. React Native Web also applies them to text.
    const keyboardProps: Pick<ViewProps, 'onKeyDown' | 'tabIndex'> = {
        tabIndex: 0,
        onKeyDown: (event) => {
            if (event.nativeEvent.key === 'Enter') {
                event.stopPropagation();
                event.preventDefault();
                onPress();
            }
        },
    };

    return (
        <Text
            {...props}
            {...keyboardProps}
            role='link'
            onPress={() => onPress()}
            onLongPress={onLongPress}
        />
    );
}
