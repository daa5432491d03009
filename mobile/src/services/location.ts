import * as Location from 'expo-location';

export interface Pin {
    lat: number;
    lng: number;
}

/** Null if he refuses, or the phone cannot tell: the city is then enough. */
export async function currentPin(): Promise<Pin | null> {
    try {
        if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
        const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
        return { lat: coords.latitude, lng: coords.longitude };
    } catch {
        return null;
    }
}
