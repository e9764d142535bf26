import { StyleSheet, View } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';
import { vibrate } from '@/stores/app/vibrate';

import { useAccent } from './accent';
import { AppText } from './AppText';
import { Touch } from './Touch';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** The switch alone, for a row that shows the label itself. */
  bare?: boolean;
  testID?: string;
};

/** The whole row is the switch: the platform's own is too small for a glove. */
export function Toggle({ label, value, onChange, bare, testID }: Props) {
  const accent = useAccent();
  const flip = () => {
    vibrate('choice');
    onChange(!value);
  };
  return (
    <Touch role="switch" aria-checked={value} label={label} onPress={flip} testID={testID} style={styles.row}>
      {!bare && (
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.track,
          value && { alignItems: 'flex-end', backgroundColor: accent, borderColor: accent },
        ]}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  label: { flex: 1 },
  track: {
    width: 56,
    padding: 3,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    borderColor: colour.inputEdge,
    backgroundColor: colour.well,
  },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colour.muted },
  thumbOn: { backgroundColor: colour.ink },
});
