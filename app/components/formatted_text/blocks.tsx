import {ScrollView, StyleSheet, View} from 'react-native';

import Text from '@components/text';
import {RADIUS} from '@constants/layout';
import {createStylesHook, useTheme} from '@context/theme';
import {getListMarker} from '@utils/markup/blocks';

import {useTextOptions} from './context';
import Spans, {MONOSPACE_FONT} from './spans';

import type {Block} from '@utils/markup/types';

type BlockProps<Kind extends Block['kind']> = {
    block: Extract<Block, {kind: Kind}>;
};

const useStyles = createStylesHook((theme) => ({
    blocks: {flexShrink: 1, gap: 8},
    indented: {flexDirection: 'row', gap: 8},
    marker: {minWidth: 16, flexShrink: 0, textAlign: 'right'},
    quoteBar: {width: 3, borderRadius: 2, opacity: 0.35},
    rule: {height: 1, minWidth: 64, opacity: 0.35},
    inset: {borderRadius: RADIUS.control, backgroundColor: theme.bubbleInset},
    code: {padding: 8, fontFamily: MONOSPACE_FONT},
    table: {flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%'},
    tableRow: {flexDirection: 'row'},
    separatedRow: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border},
    tableCell: {width: 108, paddingHorizontal: 8, paddingVertical: 4},
}));

function List({block: {items, firstNumber}}: BlockProps<'list'>) {
    const styles = useStyles();
    const {color} = useTextOptions();
    return (
        <View role='list'>
            {items.map((blocks, index) => (
                <View
                    key={index}
                    role='listitem'
                    style={styles.indented}
                >
                    <Text
                        color={color}
                        style={styles.marker}
                    >
                        {getListMarker(firstNumber, index)}
                    </Text>
                    <Blocks blocks={blocks} />
                </View>
            ))}
        </View>
    );
}

function Table({block: {rows}}: BlockProps<'table'>) {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal={true}
            tabIndex={0}
            style={[styles.inset, styles.table]}
        >
            <View role='table'>
                {rows.map((cells, rowIndex) => (
                    <View
                        key={rowIndex}
                        role='row'
                        style={[styles.tableRow, rowIndex > 0 && styles.separatedRow]}
                    >
                        {cells.map((spans, columnIndex) => (
                            <View
                                key={columnIndex}
                                role='cell'
                                style={styles.tableCell}
                            >
                                <Spans
                                    spans={spans}
                                    variant='secondary'
                                />
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}

function BlockView({block}: {block: Block}) {
    const styles = useStyles();
    const {color} = useTextOptions();
    const lineStyle = {backgroundColor: useTheme()[color]};

    switch (block.kind) {
        case 'paragraph':
        case 'heading':
            return (
                <Spans
                    spans={block.spans}
                    variant={block.kind === 'heading' ? 'header' : 'body'}
                />
            );
        case 'code':
            return (
                <View style={styles.inset}>
                    <Text
                        variant='secondary'
                        color={color}
                        style={styles.code}
                    >
                        {block.text}
                    </Text>
                </View>
            );
        case 'quote':
            return (
                <View style={styles.indented}>
                    <View style={[styles.quoteBar, lineStyle]} />
                    <Blocks blocks={block.blocks} />
                </View>
            );
        case 'list':
            return <List block={block} />;
        case 'table':
            return <Table block={block} />;
        case 'rule':
            return <View style={[styles.rule, lineStyle]} />;
    }
}

export default function Blocks({blocks}: {blocks: Block[]}) {
    const styles = useStyles();
    return (
        <View style={styles.blocks}>
            {blocks.map((block, index) => (
                <BlockView
                    key={index}
                    block={block}
                />
            ))}
        </View>
    );
}
