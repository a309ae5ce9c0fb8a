import {Component, type ReactNode} from 'react';
import {getMe} from '#contract/account/me';
import {isOnline} from '../../services/connectivity';
import {reportError} from '../../services/crashReports';
import {forgetAnswers} from '../../services/http';
import {AppCrashed, PageCrashed} from './Crashed';

interface Props {
  /** Around a page, the way back and the tabs go on working. Around the app, it starts afresh. */
  around: 'page' | 'app';
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  retry = (): void => {
    // A kept answer that caused the crash would do so again before it could be replaced.
    if (isOnline()) forgetAnswers(this.props.around === 'page' ? [getMe] : []);
    this.setState({crashed: false});
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const Apology = this.props.around === 'page' ? PageCrashed : AppCrashed;
    return <Apology onRetry={this.retry} />;
  }
}
