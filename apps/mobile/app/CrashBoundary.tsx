import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components';
import { i18n } from '@/locales';
import { crashReports } from '@/services/crashReports';

/** Reports a bug that broke rendering, and offers a fresh start in place of a blank screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    crashReports.report(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={i18n.t('common.crash.title')}
        body={i18n.t('common.crash.body')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
