import type { ReactNode } from 'react';
import { TabScreen } from '../../components/common/Screen';

export function RequestsScreen(): ReactNode {
    return <TabScreen title="Requests">{null}</TabScreen>;
}
