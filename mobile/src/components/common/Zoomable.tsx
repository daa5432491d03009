import { useMemo, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const MOST = 5;
const DOUBLE_TAP = 2.5;

/** Pinch or double-tap to zoom, and drag to move: a part number is often a few pixels of the photo. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
    const [{ scale, shift }] = useState(() => ({ scale: new Animated.Value(1), shift: new Animated.ValueXY() }));
    const gesture = useMemo(() => {
        const view = { scale: 1, x: 0, y: 0 };
        const show = (zoom: number, byX = 0, byY = 0): void => {
            view.scale = Math.min(MOST, Math.max(1, zoom));
            Object.assign(view, view.scale === 1 ? { x: 0, y: 0 } : { x: view.x + byX, y: view.y + byY });
            scale.setValue(view.scale);
            shift.setValue(view);
        };
        return Gesture.Simultaneous(
            Gesture.Pinch()
                .runOnJS(true)
                .onChange(({ scaleChange }) => show(view.scale * scaleChange)),
            Gesture.Pan()
                .runOnJS(true)
                .onChange(({ changeX, changeY }) => show(view.scale, changeX, changeY)),
            Gesture.Tap()
                .runOnJS(true)
                .numberOfTaps(2)
                .onEnd(() => show(view.scale > 1 ? 1 : DOUBLE_TAP))
        );
    }, [scale, shift]);
    return (
        // On Android a Modal needs a gesture root of its own.
        <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
            <GestureDetector gesture={gesture}>
                <Animated.View style={{ flex: 1, transform: [...shift.getTranslateTransform(), { scale }] }}>
                    {children}
                </Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}
