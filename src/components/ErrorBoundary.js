import { Component } from 'react';

import Breakdown from './Breakdown';

export default class ErrorBoundary extends Component {
    state = { broken: false };

    static getDerivedStateFromError() {
        return { broken: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.broken ? (
            <Breakdown onTurnOff={this.props.onTurnOff} onRetry={() => this.setState({ broken: false })} />
        ) : (
            this.props.children
        );
    }
}
