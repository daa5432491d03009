import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/useTheme';

/** The ground of a screen, clear of the status bar, and no wider than is comfortable to read on a tablet. */
export function Page({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
            <View style={styles.column}>{children}</View>
        </SafeAreaView>
    );
}

const useStyles = themedStyles((palette) =>
    StyleSheet.create({
        ground: { flex: 1, backgroundColor: palette.background },
        column: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' }
    })
);
