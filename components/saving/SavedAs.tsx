import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colour, gap } from '@/constants/tokens';
import { titleOf } from '@/lib/projects/project';
import { isSavedAs } from '@/stores/calculator/editing';
import type { Worksheet } from '@/stores/calculator/worksheet';
import { useProject, useSavedCalculation } from '@/stores/projects/library';

type Props = { savedId: string; worksheet: Worksheet };

/** Which saved calculation a result belongs to, and whether the project has it as it now stands. */
export function SavedAs({ savedId, worksheet }: Props) {
  const saved = useSavedCalculation(savedId);
  const project = useProject(saved?.projectId);
  const merged = worksheet.useDraft().clashes !== undefined;
  if (!saved?.calculation || !project) return null;
  const current = isSavedAs(worksheet, saved);
  const inPlan = current && !!project.lengths && saved.calculation.inputs.stock === project.lengths;
  return (
    <View style={styles.row}>
      <Icon
        name={current ? 'checkmark-circle-outline' : 'create-outline'}
        size={18}
        tint={current ? colour.good : colour.warning}
      />
      <AppText testID="saved-as" variant="small" tint={colour.second} style={styles.words}>
        {`${current ? 'Saved' : 'Changed since it was saved'} as ${titleOf(saved)} in ${project.name}${inPlan ? ", in the job's board lengths" : ''}${merged && !current ? '. What has changed there since you began is included.' : ''}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1, minWidth: 0 },
});
