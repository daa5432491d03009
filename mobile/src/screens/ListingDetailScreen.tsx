import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ListingDetailScreen(): ReactNode {
    return <Screen title="ListingDetail">{null}</Screen>;
}
