import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function RequestDetailScreen(): ReactNode {
    return <Screen title="RequestDetail">{null}</Screen>;
}
