import {View, type ViewProps} from 'react-native';

/** The `CellRendererComponent` of every FlashList. Phones order the cells for screen readers by their position. */
export default function ListCell({index, ...props}: ViewProps & {index: number}) {
    return <View {...props} />;
}
