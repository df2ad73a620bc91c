import {useIntl} from 'react-intl';

import Button from '@components/button';
import EmptyState from '@components/empty_state';
import {COMMON_MESSAGES} from '@i18n/common_messages';

type Props = {
    description: string;
    onRetry: () => void;
};

export default function ErrorState({description, onRetry}: Props) {
    const intl = useIntl();
    return (
        <EmptyState
            icon='alert-circle-outline'
            title={intl.formatMessage({id: 'error_state.title', defaultMessage: 'Something went wrong'})}
            description={description}
        >
            <Button
                label={intl.formatMessage(COMMON_MESSAGES.retry)}
                onPress={onRetry}
            />
        </EmptyState>
    );
}
