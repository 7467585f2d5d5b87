import { Component, type ReactNode } from 'react';
import { Trouble } from './Trouble';

type Props = { children: ReactNode };

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <Trouble kind="crashed" onRetry={() => this.setState({ crashed: false })} />;
  }
}
