import { memo, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Labelled } from '@/components/ui/Labelled';
import { useReveal } from '@/components/ui/reveal';
import { Touch, type ViewHandle } from '@/components/ui/Touch';
import { colour, corner, gap, tintedEdge } from '@/constants/tokens';
import type { Fields, Form, ListField } from '@/lib/forms/fields';
import { itemsAt, type Changes, type Path } from '@/lib/forms/form';
import { removeItem } from '@/lib/forms/list-edits';
import { activeStop, useKeypad } from '@/stores/app/keypad';
import { offerUndo } from '@/stores/projects/undo';

import { FieldInput } from './FieldInput';
import { useFormActions, useFormState } from './form-context';

const FIRST_SCREENFUL = 8;

function listIn(fields: Fields, name: string): ListField {
  const field = fields[name];
  if (field?.kind !== 'list') throw new Error(`${name} is not a list field`);
  return field;
}

function itemIn(name: string, path: Path | undefined): number | null {
  const [list, at] = path?.split('.') ?? [];
  return list === name && at ? Number(at) : null;
}

/** A list field's items, of which one at a time is open for editing. */
export function useItemList(name: string) {
  const { fields, edit, currentForm } = useFormActions();
  const field = listIn(fields, name);
  const { form, errors, refusals } = useFormState();
  const [open, setOpen] = useState<number | null>(null);
  const items = itemsAt(form, name);

  // A refused Calculate opens the item with the first error.
  const [answered, setAnswered] = useState(refusals);
  if (answered !== refusals) {
    setAnswered(refusals);
    setOpen(itemIn(name, errors[0]?.path) ?? open);
  }

  // The keypad's Next runs on into the next item, which opens to show the field.
  const keyed = useKeypad((keypad) => itemIn(name, activeStop(keypad)?.id));
  if (keyed !== null && keyed !== open) setOpen(keyed);

  return {
    name,
    field,
    form,
    items,
    open,
    setOpen,
    full: items.length >= field.max,
    /** For changes that put one more item at the end. */
    append(changes: Changes) {
      edit(changes);
      setOpen(items.length);
    },
    remove(at: number, message: string) {
      const { changes, putBack } = removeItem(fields, form, name, at);
      edit(changes);
      setOpen(null);
      offerUndo(message, () => edit(putBack(currentForm())));
    },
  };
}

/** Those of the named fields that apply to one item. */
export function ItemFields({ list, at, names }: { list: string; at: number; names: string[] }) {
  const { form } = useFormState();
  const item = itemsAt(form, list)[at] ?? {};
  const { fields } = listIn(useFormActions().fields, list);
  return names
    .filter((name) => fields[name]?.when?.(item, form) ?? true)
    .map((name) => <FieldInput key={name} path={`${list}.${at}.${name}`} />);
}

type ItemProps = {
  id: string;
  at: number;
  title: string;
  detail: string;
  error?: string;
  onOpen: (at: number | null) => void;
  /** The editor, while it is open. */
  children?: ReactNode;
};

const Item = memo(function Item({ id, at, title, detail, error, onOpen, children }: ItemProps) {
  const open = Boolean(children);
  const accent = useAccent();
  const reveal = useReveal();
  const box = useRef<ViewHandle>(null);
  useEffect(() => {
    // A field in error brings itself into view.
    if (open && !error) reveal(box.current);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only on opening
  }, [open, reveal]);
  return (
    <View ref={box} collapsable={false} style={[styles.item, open && { borderColor: tintedEdge(accent) }]}>
      <Touch
        testID={id}
        label={`${title}, ${detail}`}
        aria-expanded={open}
        onPress={() => onOpen(open ? null : at)}
        style={styles.head}
      >
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small">{detail}</AppText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tint={colour.muted} />
      </Touch>
      {(open || error !== undefined) && (
        <View style={styles.body}>{open ? children : <FieldError message={error ?? ''} />}</View>
      )}
    </View>
  );
});

type Props = {
  list: ReturnType<typeof useItemList>;
  describe: (item: Form, at: number) => { title: string; detail: string };
  editor: (item: Form, at: number) => ReactNode;
  /** Shows only the items from this one on, when another ItemList has the ones before. */
  rest?: { label: string; from: number };
  /** The buttons that add to the list. */
  children?: ReactNode;
};

export function ItemList({
  list: { name, field, items, open, setOpen, full },
  describe,
  editor,
  rest,
  children,
}: Props) {
  const { errors, refusals } = useFormState();
  const { max } = field;
  const { label, from } = rest ?? { label: field.label, from: 0 };
  // The first screenful is drawn first. A link can hold far more than the limit; one more shows what to remove.
  const shown = useDeferredValue(max + 1, FIRST_SCREENFUL);
  const ownError = errors.find(({ path }) => !rest && path === name);
  return (
    <Labelled
      label={items.length ? label : undefined}
      hint={full && !rest ? `${max} is the most that one calculation takes.` : undefined}
      error={ownError?.message}
      attention={ownError !== undefined && ownError === errors[0] && refusals}
    >
      {[...items.entries()].slice(from, shown).map(([at, item]) => (
        <Item
          key={at}
          id={`item-${name}.${at}`}
          at={at}
          {...describe(item, at)}
          error={errors.find(({ path }) => path.startsWith(`${name}.${at}.`))?.message}
          onOpen={setOpen}
        >
          {at === open ? editor(item, at) : undefined}
        </Item>
      ))}
      {children}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: corner.tile, borderWidth: 1, borderColor: colour.edge, backgroundColor: colour.bar },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  words: { flex: 1 },
  body: { gap: gap.md, paddingHorizontal: gap.md, paddingBottom: gap.md },
});
