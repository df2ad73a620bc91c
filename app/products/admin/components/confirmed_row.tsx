import {useState, type ComponentProps} from 'react';

import {useAdminChange} from '@admin/hooks/admin_change';
import ConfirmationDialog from '@components/confirmation_dialog';
import OptionRow, {type OptionContent} from '@components/option_row';

type Props = OptionContent & Omit<ComponentProps<typeof ConfirmationDialog>, 'onClose'>;

/** A `Card` row that makes an administrative change after a confirmation. */
export default function ConfirmedRow({icon, label, description, onConfirm, ...dialogProps}: Props) {
    const applyChange = useAdminChange();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <OptionRow
                icon={icon}
                label={label}
                description={description}
                isDestructive={dialogProps.isDestructive}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmationDialog
                    {...dialogProps}
                    onConfirm={() => applyChange(onConfirm())}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
