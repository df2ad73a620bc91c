import {View, type ViewProps} from 'react-native';

/** The root view of a screen. Phones move the focus of a screen reader between screens themselves. */
export default function FocusScope(props: Pick<ViewProps, 'children' | 'style'>) {
    return <View {...props} />;
}
