import { colors } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

/** High enough to read an A3 sheet's dimensions on a phone. */
const MAX_SCALE = 6;

export function PdfView({ uri, onError }: { uri: string; onError(): void }): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} maxScale={MAX_SCALE} onError={onError} style={styles.view} />;
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.page },
});
