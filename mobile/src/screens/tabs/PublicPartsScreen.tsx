import type { ReactNode } from 'react';
import { TabScreen } from '../../components/common/Screen';

export function PublicPartsScreen(): ReactNode {
    return <TabScreen title="PublicParts">{null}</TabScreen>;
}
