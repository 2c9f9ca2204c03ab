import { Component } from 'react';
import { t } from '../i18n';
import { Doorway } from './lock/Doorway';
import { Button, Placard } from './ui';

export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.app.crashReports.report(error);
  }

  render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Doorway
        actions={
          <Button
            title={t('action.tryAgain')}
            onPress={() => this.setState({ crashed: false })}
          />
        }
      >
        <Placard
          icon="alert-circle-outline"
          tone="warning"
          title={t('state.crashedTitle')}
          text={t('state.crashedText')}
        />
      </Doorway>
    );
  }
}
