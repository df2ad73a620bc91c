import Icon from '@components/icon';
import OptionRow, {type OptionContent} from '@components/option_row';

type Props = OptionContent & {
    isSelected: boolean;
    onSelect: () => void;
    disabled?: boolean;
};

export default function RadioRow({isSelected, onSelect, ...props}: Props) {
    return (
        <OptionRow
            {...props}
            role='radio'
            aria-checked={isSelected}
            onPress={onSelect}
            trailing={(
                <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'link' : 'secondaryText'}
                />
            )}
        />
    );
}
