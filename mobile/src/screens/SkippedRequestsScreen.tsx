import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function SkippedRequestsScreen(): ReactNode {
    return <Screen title="SkippedRequests">{null}</Screen>;
}
