import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FloorChips } from '@/components/job/FloorChips';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { TextField } from '@/components/ui/TextField';
import { useIsCramped } from '@/components/ui/use-cramped';
import { useSubmit } from '@/components/ui/use-submit';
import { categoryColour, corner, gap } from '@/constants/tokens';
import { goldQuantity } from '@/lib/calculation/calculation';
import { choicesOn, departureText } from '@/lib/projects/floor-choices';
import { freeLabel, isUnnamedRoom, labelInUse, quickLabels } from '@/lib/projects/labels';
import { titleOf, type Project } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { isEmpty } from '@/lib/projects/ways-onto-floor';
import { requirePro } from '@/stores/account/billing';
import {
  save,
  saveChoice,
  typeLabel,
  useTypedLabels,
  type Picked,
  type Saving,
} from '@/stores/calculator/editing';
import { askForProject, chooseForSaving, useDestination } from '@/stores/projects/destination';
import { library } from '@/stores/projects/library';
import { checkProjectName } from '@/stores/projects/project-menu';

import { WayOntoFloorRow } from './WayOntoFloorRow';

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
        {offered.map(({ id, name, archived }) => (
          <Option
            key={id}
            testID="save-project"
            label={archived ? `${name} (archived)` : name}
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

export function SaveForm({ saving }: { saving: Saving }) {
  const { editing, calculation, original, alreadySaved, projects } = saving;
  const { item } = editing;
  const { type } = item;
  const { submit, busy, failure } = useSubmit({ closes: true });
  const [picked, setPicked] = useState<Picked>({});
  const cramped = useIsCramped();
  const [tried, setTried] = useState(false);
  const choice = saveChoice(saving, picked, useTypedLabels(), useDestination());
  const { label, replaces, project: chosen, newName, ways, way } = choice;

  const name = chosen || replaces ? {} : checkProjectName(newName);
  const labelError = readText(TEXT_RULES.label, label).error;
  const repeated =
    label !== replaces?.label &&
    labelInUse(replaces ? library.project(replaces.projectId) : chosen, type, label);
  const labelHint = repeated
    ? 'This project already has one with this label.'
    : isUnnamedRoom(label)
      ? "The client's bid shows this. Tap a name, or type one."
      : undefined;
  const home = library.project(original?.projectId ?? '')?.name ?? 'Recovered';

  const unlike = replaces && departureText(library.project(replaces.projectId), { ...replaces, calculation });

  function confirm(then?: 'next') {
    setTried(true);
    if (name.error || labelError || !requirePro()) return;
    void submit(async () => {
      const id = await save(saving, choice, then);
      // The changes now belong to the new calculation, so that is the one to go on editing.
      if (editing.savedId && id !== editing.savedId)
        router.dismissTo({ pathname: '/calc/[type]', params: { type, saved: id } });
    });
  }

  const saveAndNext = !editing.savedId && calculation.results.materials.length > 0 && (
    <Button
      testID="save-next"
      label={item.load().labels?.saveAndNext ?? 'Save and next'}
      grow={!cramped}
      disabled={busy}
      style={styles.tall}
      onPress={() => confirm('next')}
    />
  );
  const footer = (
    <>
      {/* It stays in sight however far the sheet is scrolled, so that no board is taken unseen. */}
      {way && (ways.length > 1 || !isEmpty(choicesOn(chosen, choice.floor, type))) && (
        <WayOntoFloorRow ways={ways} way={way} onPick={(value) => setPicked({ ...picked, way: value })} />
      )}
      {failure && <Callout testID="save-failed" tone="error" message={failure} />}
      <ButtonRow>
        {!cramped && saveAndNext}
        <Button
          testID="save-confirm"
          look="filled"
          large
          grow
          label={!replaces ? 'Save' : alreadySaved && label === replaces.label ? 'Done' : 'Update'}
          busy={busy}
          onPress={() => confirm()}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      // A room that takes its floor's board is worked again, and its count may change.
      title={way && !isEmpty(way.changes) ? 'Save to project' : `Save ${goldQuantity(calculation)}`}
      accent={categoryColour[item.category]}
      footer={footer}
      testID="save-sheet"
    >
      {original && (
        <ButtonRow role="radiogroup" aria-label="Update, or save as new">
          <Option
            testID="save-as-update"
            label={`${alreadySaved ? 'Keep as' : 'Update'} ${titleOf(original)}`}
            selected={replaces !== null}
            onPress={() => setPicked({ mode: 'update' })}
          />
          <Option
            testID="save-as-new"
            label="Save as new"
            selected={!replaces}
            onPress={() => setPicked({ mode: 'new' })}
          />
        </ButtonRow>
      )}
      {replaces ? (
        <AppText testID="save-replaces">
          {alreadySaved
            ? `Already saved as ${titleOf(replaces)} in ${home}.`
            : `Replaces ${replaces.calculation ? goldQuantity(replaces.calculation) : 'the saved result'} in ${home}.`}
          {unlike && ` ${unlike}.`}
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
            onChangeText={(typed) => useDestination.setState({ newName: typed })}
            error={tried || newName.trim() ? name.error : undefined}
            hint={busy ? undefined : name.hint}
          />
        </>
      )}
      <TextField
        testID="save-label"
        label="Label"
        value={label}
        onChangeText={(typed) => typeLabel(editing, typed)}
        selectTextOnFocus
        error={labelError}
        hint={busy ? undefined : labelHint}
      />
      {quickLabels(type).length > 0 && (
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
              onPress={() => typeLabel(editing, freeLabel(chosen, type, stem))}
            />
          ))}
        </ScrollView>
      )}
      {!replaces && !saving.source && quickLabels(type).length > 0 && (
        <FloorChips
          project={chosen}
          floor={choice.floor}
          onChange={(floor) => useDestination.setState({ floor })}
        />
      )}
      {cramped && saveAndNext}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ quick: { gap: gap.sm }, tall: { borderRadius: corner.tile } });
