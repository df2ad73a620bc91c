import {View, type ViewProps, type ViewStyle} from 'react-native';

/**
 * FlashList recycles cells, so their DOM order differs from their order on screen. CSS `reading-order`, which a rule in
 * public/index.html enables, restores the order for the Tab key and screen readers in the browsers that implement it.
 */
export default function ListCell({index, style, ...props}: ViewProps & {index: number}) {
    const webProps = {dataSet: {listCell: true}, style: [style, {readingOrder: String(index)} as ViewStyle]};
    return (
        <View
            {...props}
            {...webProps}
        />
    );
}
