import { ActivityIndicator, StyleSheet } from 'react-native';

import { gap } from '@/constants/tokens';

import { useAccent } from './accent';

/** Stands in for what is still being read or worked out. */
export const Spinner = ({ label }: { label: string }) => (
  <ActivityIndicator aria-label={label} size="large" color={useAccent()} style={styles.spinner} />
);

const styles = StyleSheet.create({ spinner: { margin: gap.page } });
