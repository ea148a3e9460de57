import { Component, type ReactNode } from 'react';
import { commonText as text } from '../../constants/common';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps a fault in one screen from blanking the whole app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: text.retry, onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen scroll title={text.appName}>
        <EmptyState
          icon="alert-circle-outline"
          title={text.errorTitle}
          message={text.failed}
          action={retry}
        />
      </Screen>
    );
  }
}
