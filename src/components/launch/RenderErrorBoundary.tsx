import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { strings } from '@/i18n/strings';

import { Button } from '../controls/Button';
import { LaunchMessage } from './LaunchMessage';

export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <LaunchMessage
        icon={TriangleAlert}
        title={strings.launch.errorTitle}
        hint={strings.launch.errorHint}
      >
        <Button
          title={strings.common.tryAgain}
          onPress={() => this.setState({ hasError: false })}
        />
      </LaunchMessage>
    );
  }
}
