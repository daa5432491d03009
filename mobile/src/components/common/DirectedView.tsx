import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { directionProps } from '../../utils/direction';

/** Lays its children out in the language's direction. A Modal needs its own, as it starts a new tree. */
export function DirectedView({ children }: { children: ReactNode }): ReactNode {
    return <View {...directionProps(useLanguage().direction)}>{children}</View>;
}
