import type { PinMap as PhoneMap } from './PinMap';

/** react-native-maps has no web version. The pin is set and shown as coordinates without it. */
export const PinMap: typeof PhoneMap = () => null;
