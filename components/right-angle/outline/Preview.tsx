import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneView } from '@/components/drawing/SceneView';
import { useFormState } from '@/components/form/form-context';
import { colour, corner } from '@/constants/tokens';
import { previewScene } from '@/lib/calculators/right-angle/outline/drawing/preview';
import { useSettings } from '@/stores/app/settings';

/** Shows which side has which letters, and where the piers or the lot line fall, before Calculate is pressed. */
export function Preview({ withLot, testID }: { withLot?: boolean; testID: string }) {
  const form = useDeferredValue(useFormState().form);
  const scene = useMemo(() => previewScene(form, useSettings.getState(), withLot), [form, withLot]);
  return (
    scene && (
      <View style={styles.well}>
        <SceneView scene={scene} ground={colour.well} fit testID={testID} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  well: { width: '100%', borderRadius: corner.tile, backgroundColor: colour.well },
});
