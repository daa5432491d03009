import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { reportCrash } from '../../utils/crash-reports';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
    override state = { hasCrashed: false };

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true };
    }

    override componentDidCatch(error: Error): void {
        reportCrash(error);
    }

    override render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <Page>
                <EmptyState
                    icon="construct-outline"
                    title={i18n.t('common.crashed')}
                    hint={i18n.t('common.crashedHint')}
                >
                    <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
                </EmptyState>
            </Page>
        );
    }
}
