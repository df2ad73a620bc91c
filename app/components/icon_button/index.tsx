import Icon, {type IconName} from '@components/icon';
import Touchable, {type TouchableProps} from '@components/touchable';
import {RADIUS} from '@constants/layout';
import {createStylesHook} from '@context/theme';

const ICON_COLORS = {plain: 'headerText', muted: 'secondaryText', primary: 'onAccent'} as const;

type HoldProps = Pick<TouchableProps, 'delayLongPress' | 'onLongPress' | 'onPressOut' | 'pressRetentionOffset'>;

type Props = HoldProps & Pick<TouchableProps, 'aria-expanded' | 'disabled' | 'onPress' | 'ref' | 'testID'> & {
    icon: IconName;
    label: string;
    variant?: keyof typeof ICON_COLORS;
};

const useStyles = createStylesHook((theme) => ({
    base: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control},
    primary: {backgroundColor: theme.accent, outlineOffset: 2},
    activePrimary: {backgroundColor: theme.activeAccent},
    disabled: {opacity: 0.5},
}));

export default function IconButton({icon, label, variant = 'plain', ...props}: Props) {
    const styles = useStyles();
    const isFilled = variant === 'primary' && !props.disabled;

    return (
        <Touchable
            {...props}
            role='button'
            aria-label={label}
            style={[styles.base, isFilled && styles.primary, props.disabled && styles.disabled]}
            activeStyle={isFilled && styles.activePrimary}
        >
            <Icon
                name={icon}
                color={props.disabled ? 'secondaryText' : ICON_COLORS[variant]}
            />
        </Touchable>
    );
}
