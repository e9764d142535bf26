import { useState, type ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { Parsed } from '@/lib/measure/parsed';
import { saveBranding, useBranding } from '@/stores/projects/branding';

type Props = ComponentProps<typeof TextField> & {
  name: 'companyName' | 'companyPhone';
  read: (typed: string) => Parsed<string>;
};

/** Saves as it is typed, so that leaving the screen loses nothing. A refused entry puts back what was there before. */
export function CompanyField({ name, read, ...field }: Props) {
  const saved = useBranding()[name];
  const [typed, setTyped] = useState<string | null>(null);
  const [before, setBefore] = useState(saved);
  const [editing, setEditing] = useState(false);
  const [failure, setFailure] = useState<string>();
  const cause = typed === null ? undefined : read(typed).error;
  const refusal = cause && before ? `${cause}. PDFs still show ${before}` : cause;

  function change(text: string) {
    const kept = typed === null ? saved : before;
    setBefore(kept);
    setTyped(text);
    setEditing(true);
    const { value = kept } = read(text);
    saveBranding({ [name]: value }).then(
      () => setFailure(undefined),
      ({ message }: Error) => setFailure(message),
    );
  }

  function leave() {
    setEditing(false);
    // Follows the record again, which sync or a restore can change.
    if (!refusal && !failure) setTyped(null);
  }

  // "(" and "+" are how a sound phone number starts.
  const justBegun = editing && (typed?.length ?? 0) < 3;
  return (
    <TextField
      {...field}
      testID={`setting-${name}`}
      value={typed ?? saved}
      error={(justBegun ? undefined : refusal) ?? failure}
      onChangeText={change}
      onBlur={leave}
      returnKeyType="done"
    />
  );
}
