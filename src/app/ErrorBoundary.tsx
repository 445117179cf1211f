import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import type {ReactNode} from 'react';
import {Button} from '../ui/controls/Button';
import {EmptyState} from '../ui/layout/EmptyState';
import {Screen} from '../ui/layout/Screen';

type ErrorBoundaryState = {hasError: boolean};

export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="critical"
          title="Something went wrong"
          message="Everything that you saved is still on this phone."
        >
          <Button label="Back to workspaces" onPress={() => this.setState({hasError: false})} />
        </EmptyState>
      </Screen>
    );
  }
}
