import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ThreadScreen(): ReactNode {
    return <Screen title="Thread">{null}</Screen>;
}
