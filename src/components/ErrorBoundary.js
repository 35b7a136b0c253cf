import { Component } from 'react';

import Breakdown from './Breakdown';

export default class ErrorBoundary extends Component {
    state = { broken: false };

    static getDerivedStateFromError() {
        return { broken: true };
    }

    render() {
        return this.state.broken ? <Breakdown onRetry={() => this.setState({ broken: false })} /> : this.props.children;
    }
}
