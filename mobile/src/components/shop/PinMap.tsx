import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radius } from '@contract/theme';
import { useLanguage } from '../../hooks/useLanguage';
import type { Pin } from '../../hooks/useLocator';
import { AppText } from '../common/AppText';

const STREET_LEVEL = { latitudeDelta: 0.005, longitudeDelta: 0.005 };

export function PinMap({ pin, onMove }: { pin: Pin; onMove: (pin: Pin) => void }): ReactNode {
    const { t } = useLanguage();
    // Android's map crashes without a key.
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) return null;
    const coordinate = { latitude: pin.lat, longitude: pin.lng };
    return (
        <>
            <View style={{ height: 180, borderRadius: radius.control, overflow: 'hidden' }}>
                <MapView
                    style={{ flex: 1 }}
                    region={{ ...coordinate, ...STREET_LEVEL }}
                    toolbarEnabled={false}
                    onPress={({ nativeEvent: { coordinate: tapped } }) =>
                        onMove({ lat: tapped.latitude, lng: tapped.longitude })
                    }
                >
                    <Marker coordinate={coordinate} />
                </MapView>
            </View>
            <AppText size="small" color="textMuted">
                {t('account.pinMoveHint')}
            </AppText>
        </>
    );
}
