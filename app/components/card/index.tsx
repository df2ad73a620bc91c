import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type Role} from 'react-native';

import SectionTitle from '@components/section_title';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

type Props = {
    title?: string;
    role?: Role;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    section: {gap: 8},
    card: {borderWidth: 1, borderColor: theme.divider, borderRadius: RADIUS.card, backgroundColor: theme.surface, overflow: 'hidden'},
    separatedRow: {borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.divider},
}));

/** A group of rows, with a hairline between its direct children. */
export default function Card({title, role, children}: Props) {
    const styles = useStyles();
    const rows = Children.toArray(children).filter((child) => isValidElement(child));

    return (
        <View style={styles.section}>
            {title ? <SectionTitle title={title} /> : null}
            <View
                role={role}
                aria-label={role && title}
                style={styles.card}
            >
                {rows.map((row, index) => (
                    <View
                        key={row.key}
                        style={index > 0 && styles.separatedRow}
                    >
                        {row}
                    </View>
                ))}
            </View>
        </View>
    );
}
