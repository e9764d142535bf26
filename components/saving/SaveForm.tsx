import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { TextField } from '@/components/ui/TextField';
import { categoryColour, corner, gap } from '@/constants/tokens';
import { goldQuantity, type Calculation } from '@/lib/calculation/calculation';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { freeLabel, labelInUse, measuresRooms, quickLabels, suggestLabel } from '@/lib/projects/labels';
import { titleOf, type Project } from '@/lib/projects/project';
import { openProjects } from '@/lib/projects/search';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { requirePro } from '@/stores/account/billing';
import { worksheetFor } from '@/stores/calculator/worksheet';
import { library } from '@/stores/projects/library';
import { checkProjectName } from '@/stores/projects/project-menu';
import {
  askForProject,
  chooseForSaving,
  saveAsNew,
  saveOver,
  typeLabel,
  useSaving,
} from '@/stores/calculator/saving';

import { useSubmit } from '@/components/ui/use-submit';

const PROJECTS_OFFERED = 3;

/** Marked, so that a lone chosen option doesn't pass for the sheet's main button. */
const Option = (props: { label: string; selected: boolean; onPress: () => void; testID: string }) => (
  <Chip {...props} role="radio" icon={props.selected ? 'checkmark-circle' : 'ellipse-outline'} />
);

/** The latest few, and always the chosen one. They keep their places as the choice changes. */
function ProjectChips({ projects, chosen }: { projects: Project[]; chosen: Project | null }) {
  const latest = projects.slice(0, PROJECTS_OFFERED);
  const offered =
    chosen && !latest.some(({ id }) => id === chosen.id)
      ? [chosen, ...latest].slice(0, PROJECTS_OFFERED)
      : latest;
  return (
    <Labelled label="Project">
      <ButtonRow role="radiogroup" aria-label="Project">
        {offered.map(({ id, name }) => (
          <Option
            key={id}
            testID="save-project"
            label={name}
            selected={id === chosen?.id}
            onPress={() => chooseForSaving(id)}
          />
        ))}
        {projects.length > offered.length && (
          <Chip
            testID="save-other-project"
            icon="search-outline"
            label="Other"
            spokenLabel="Other projects"
            onPress={() => askForProject({ title: 'Save to', choose: chooseForSaving })}
          />
        )}
      </ButtonRow>
    </Labelled>
  );
}

type Props = { item: CatalogueItem; calculation: Calculation; savedId: string | null };

export function SaveForm({ item, calculation, savedId }: Props) {
  const { type } = item;
  const { projectId, newName, labels, visit } = useSaving();
  const { submit, busy, failure } = useSubmit();
  // Read once, so that nothing shifts under a thumb when a sync arrives or the save lands.
  const [projects] = useState(() => openProjects(library.projects()));
  const [original] = useState(() => (savedId ? library.calculation(savedId) : null));
  // Only a deliberate reopening starts on Update. After a plain save, new numbers are most often the next room.
  const [updating, setUpdating] = useState(original !== null && visit?.reopenedId === original.id);
  const [tried, setTried] = useState(false);

  const last = library.project(projectId ?? original?.projectId ?? '');
  const chosen = newName.trim() ? null : last?.standing === 'ordinary' ? last : (projects[0] ?? null);
  const replaced = updating ? original : null;
  const label = labels[type] ?? replaced?.label ?? suggestLabel(chosen, type);
  const name = chosen || replaced ? {} : checkProjectName(newName);
  const labelError = readText(TEXT_RULES.label, label).error;
  const repeated =
    label !== replaced?.label &&
    labelInUse(replaced ? library.project(replaced.projectId) : chosen, type, label);

  function save(then: 'stay' | 'next') {
    setTried(true);
    if (name.error || labelError || !requirePro()) return;
    void submit(async () => {
      const to = chosen ? { projectId: chosen.id } : { newName };
      const id = await (replaced
        ? saveOver(replaced, label, calculation)
        : saveAsNew(to, label, calculation));
      const { nextRoom, useDraft } = worksheetFor(item);
      void (then === 'next' ? nextRoom() : useDraft.update({ savedId: id }));
    });
  }

  const offersNext = !replaced && calculation.results.materials.length > 0;
  const footer = (
    <>
      {failure && <Callout testID="save-failed" tone="error" message={failure} />}
      <ButtonRow>
        {offersNext && (
          <Button
            testID="save-next"
            label={measuresRooms(type) ? 'Save and next room' : 'Save and next'}
            grow
            disabled={busy}
            style={styles.tall}
            onPress={() => save('next')}
          />
        )}
        <Button
          testID="save-confirm"
          look="filled"
          large
          grow
          label={replaced ? 'Update' : 'Save'}
          busy={busy}
          onPress={() => save('stay')}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={`Save ${goldQuantity(calculation)}`}
      accent={categoryColour[item.category]}
      footer={footer}
      testID="save-sheet"
    >
      {original && (
        <ButtonRow role="radiogroup" aria-label="Update, or save as new">
          <Option
            testID="save-as-update"
            label={`Update ${titleOf(original)}`}
            selected={updating}
            onPress={() => setUpdating(true)}
          />
          <Option
            testID="save-as-new"
            label="Save as new"
            selected={!updating}
            onPress={() => setUpdating(false)}
          />
        </ButtonRow>
      )}
      {replaced ? (
        <AppText>
          {`Replaces ${replaced.calculation ? goldQuantity(replaced.calculation) : 'the saved result'} in ${library.project(replaced.projectId)?.name ?? 'Recovered'}.`}
        </AppText>
      ) : (
        <>
          {(chosen || projects.length > 0) && <ProjectChips projects={projects} chosen={chosen} />}
          <TextField
            testID="new-project-name"
            label={projects.length ? 'Or a new project' : 'New project'}
            placeholder="Project name"
            autoCapitalize="words"
            value={newName}
            onChangeText={(typed) => useSaving.setState({ newName: typed })}
            error={tried || newName.trim() ? name.error : undefined}
            hint={busy ? undefined : name.hint}
          />
        </>
      )}
      <TextField
        testID="save-label"
        label="Label"
        value={label}
        onChangeText={(typed) => typeLabel(type, typed)}
        selectTextOnFocus
        error={labelError}
        hint={repeated && !busy ? 'This project already has one with this label.' : undefined}
      />
      {!replaced && quickLabels(type).length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.quick}
        >
          {quickLabels(type).map((stem) => (
            <Chip
              key={stem}
              label={stem}
              spokenLabel={`Label it ${stem}`}
              onPress={() => typeLabel(type, freeLabel(chosen, type, stem))}
            />
          ))}
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ quick: { gap: gap.sm }, tall: { borderRadius: corner.tile } });
