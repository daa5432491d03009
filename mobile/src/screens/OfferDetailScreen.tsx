import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function OfferDetailScreen(): ReactNode {
    return <Screen title="OfferDetail">{null}</Screen>;
}
