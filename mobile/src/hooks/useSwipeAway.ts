import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { haptics } from '../utils/haptics';

const SLOP = 16;
const FAR_ENOUGH = 110;
const SLIDE = { duration: 140, useNativeDriver: false };

interface Swipe {
    gesture: PanGesture;
    shift: Animated.Value;
    /** With a mouse, a drag ends in a click on whatever it began on. */
    unlessDragged: (press: () => void) => () => void;
}

/** A swipe to either side, as either thumb may be the free one. `id` changes when the list reuses the card. */
export function useSwipeAway(id: string, isEnabled: boolean, onAway: () => void): Swipe {
    const { width } = useWindowDimensions();
    const [shift] = useState(() => new Animated.Value(0));
    const isDragged = useRef(false);
    const away = useRef(onAway);
    useLayoutEffect(() => void (away.current = onAway));
    useLayoutEffect(() => shift.setValue(0), [id, shift]);
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .enabled(isEnabled)
                .activeOffsetX([-SLOP, SLOP])
                .failOffsetY([-SLOP, SLOP])
                .onStart(() => void (isDragged.current = true))
                .onUpdate(({ translationX }) => shift.setValue(translationX))
                .onEnd(({ translationX }, isCompleted) => {
                    const leave = isCompleted && Math.abs(translationX) > FAR_ENOUGH ? away.current : undefined;
                    if (leave) haptics.tap();
                    const toValue = leave ? Math.sign(translationX) * width : 0;
                    Animated.timing(shift, { ...SLIDE, toValue }).start(() => {
                        isDragged.current = false;
                        leave?.();
                        shift.setValue(0);
                    });
                }),
        [isEnabled, shift, width]
    );
    return { gesture, shift, unlessDragged: (press) => () => void (isDragged.current || press()) };
}
