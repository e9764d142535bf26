import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { gap } from '@/constants/tokens';
import { floorsToOffer } from '@/lib/projects/floors';
import type { Project } from '@/lib/projects/project';
import { folded, readText, TEXT_RULES } from '@/lib/projects/text';
import { askText } from '@/stores/app/prompts';

type Props = { project: Project | null; floor: string; onChange: (floor: string) => unknown };

/** One row, so that it fits a sheet or a footer. Tapping the chosen floor leaves none chosen. */
export function FloorChips({ project, floor, onChange }: Props) {
  async function askForOther() {
    const check = (typed: string) => ({ error: readText(TEXT_RULES.floor, typed).error });
    const typed = await askText({ title: 'Another floor', label: 'Floor or wing', action: 'Use', check });
    const { value } = readText(TEXT_RULES.floor, typed ?? '');
    if (value) await onChange(value);
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {floorsToOffer(project, floor).map((name) => {
        const selected = folded(name) === folded(floor);
        return (
          <Chip
            key={name}
            testID={`floor-${name}`}
            role="checkbox"
            label={name}
            selected={selected}
            onPress={() => onChange(selected ? '' : name)}
          />
        );
      })}
      <IconButton testID="other-floor" icon="add" label="Another floor" onPress={askForOther} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, chips: { gap: gap.sm } });
