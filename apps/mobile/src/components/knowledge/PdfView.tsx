import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '@/constants/theme';
import type { PdfViewProps } from './library-parts';

export function PdfView({ uri }: PdfViewProps): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} style={styles.pages} />;
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colors.page } });
