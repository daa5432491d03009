import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '../../utils/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: it dims under the thumb and gives a light buzz. */
export function Tappable({ onPress, style, disabled, ...props }: TappableProps): ReactNode {
    const press = (): void => {
        haptics.tap();
        onPress();
    };
    return (
        <Pressable
            role="button"
            {...props}
            disabled={disabled}
            onPress={press}
            style={({ pressed }) => [style, (pressed || disabled) && { opacity: disabled ? 0.45 : 0.65 }]}
        />
    );
}
