import { StyleSheet, View, type ViewProps } from 'react-native';

import { gap } from '@/constants/tokens';

/** Fields two to a row where they fit. */
export const FieldGrid = ({ style, ...rest }: ViewProps) => <View {...rest} style={[styles.grid, style]} />;

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.md } });
