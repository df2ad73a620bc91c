import {Component, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import ErrorState from '@components/error_state';
import {logError} from '@utils/log';

type Props = {
    children: ReactNode;
};

type State = {
    hasError: boolean;
};

function RenderFailure({onRetry}: {onRetry: () => void}) {
    const intl = useIntl();
    return (
        <ErrorState
            description={intl.formatMessage({id: 'error_boundary.description', defaultMessage: "This screen couldn't be shown. Your messages are not affected."})}
            onRetry={onRetry}
        />
    );
}

export default class ErrorBoundary extends Component<Props, State> {
    override state = {hasError: false};

    static getDerivedStateFromError(): State {
        return {hasError: true};
    }

    override componentDidCatch(error: Error) {
        logError('A component failed to render', error);
    }

    override render() {
        return this.state.hasError ? <RenderFailure onRetry={() => this.setState({hasError: false})} /> : this.props.children;
    }
}
