import type { ReactNode } from 'react';
import { TabScreen } from '../../components/common/Screen';

export function MyOffersScreen(): ReactNode {
    return <TabScreen title="MyOffers">{null}</TabScreen>;
}
