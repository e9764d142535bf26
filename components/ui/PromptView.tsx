import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { colour } from '@/constants/tokens';
import { noteDismissal } from '@/lib/device/system-sheet';
import { goBack } from '@/stores/app/navigation';
import {
  answerPrompt,
  promptFor,
  type Confirmation,
  type Picker,
  type TextQuestion,
} from '@/stores/app/prompts';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { TextField } from './TextField';
import { useSubmit } from './use-submit';

type Answering = { answer: (answer: string | null) => void };

const Cancel = ({ answer }: Answering) => (
  <Button label="Cancel" look="plain" grow onPress={() => answer(null)} testID="prompt-cancel" />
);

function ConfirmDialog({ title, message, action, destructive, answer }: Confirmation & Answering) {
  const buttons = (
    <>
      <Cancel answer={answer} />
      <Button
        label={action}
        look={destructive ? 'danger' : 'filled'}
        grow
        onPress={() => answer('yes')}
        testID="prompt-confirm"
      />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onClose={() => answer(null)} testID="prompt">
      <AppText>{message}</AppText>
    </Dialog>
  );
}

function TextDialog({
  title,
  label,
  action,
  initial = '',
  multiline,
  check,
  save,
  inputTestID = 'prompt-text',
  answer,
}: TextQuestion & Answering) {
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const { submit, busy, failure } = useSubmit();
  const { error, hint } = check?.(text) ?? {};

  function confirm() {
    setTried(true);
    if (error) return;
    void submit(async () => {
      await save?.(text);
      answer(text);
    });
  }

  const buttons = (
    <>
      <Cancel answer={answer} />
      <Button label={action} look="filled" grow busy={busy} onPress={confirm} testID="prompt-confirm" />
    </>
  );
  return (
    <Dialog
      title={title}
      buttons={buttons}
      tapOutsideCloses={text === initial}
      onClose={() => answer(null)}
      testID="prompt"
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={multiline ? undefined : confirm}
        multiline={multiline}
        autoFocus
        selectTextOnFocus={!multiline}
        error={(tried || text ? error : undefined) ?? failure}
        hint={hint}
        testID={inputTestID}
      />
    </Dialog>
  );
}

function PickerSheet({ title, options, selected, answer }: Picker & Answering) {
  return (
    <BottomSheet title={title} onClose={() => answer(null)} testID="prompt">
      {options.map(({ value, label, detail, icon, destructive }) => (
        <ListRow
          key={value}
          inset
          title={label}
          detail={detail}
          icon={icon}
          tint={destructive ? colour.error : undefined}
          mark={value === selected && <Icon name="checkmark-circle" tint={colour.accent} />}
          spokenLabel={value === selected ? `${label}, selected` : undefined}
          onPress={() => answer(value)}
          testID={`pick-${value}`}
        />
      ))}
    </BottomSheet>
  );
}

/** Shows what `confirm`, `askText` or `pick` asked. */
export function PromptView({ id }: { id: string }) {
  const [prompt] = useState(() => promptFor(id));
  // The system's back button cancels.
  useEffect(() => () => answerPrompt(id, null), [id]);
  if (!prompt) return <Redirect href="/" />;

  function answer(given: string | null) {
    if (!promptFor(id)) return;
    goBack();
    // What was picked may open a share sheet before this one has unmounted.
    noteDismissal();
    answerPrompt(id, given);
  }
  if (prompt.kind === 'confirm') return <ConfirmDialog {...prompt} answer={answer} />;
  return prompt.kind === 'text' ? (
    <TextDialog {...prompt} answer={answer} />
  ) : (
    <PickerSheet {...prompt} answer={answer} />
  );
}
