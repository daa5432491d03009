import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function OfferFormScreen(): ReactNode {
    return <Screen title="OfferForm">{null}</Screen>;
}
