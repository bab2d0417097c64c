import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '@/constants/theme';

export function PdfView({ uri }: { uri: string; title: string }): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} style={styles.pages} />;
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colors.page } });
