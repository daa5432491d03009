import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function HalvesScreen(): ReactNode {
    return <Screen title="Halves">{null}</Screen>;
}
