import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { measureOf } from '@/lib/forms/entry';
import { leaveKeypad, useKeypad } from '@/stores/app/keypad';

import { ActionKeys } from './ActionKeys';
import { Keys } from './Keys';
import { Readout } from './Readout';

export function KeypadSheet() {
  const live = useKeypad((keypad) => keypad.sequence);
  const at = useKeypad((keypad) => keypad.at);
  // The last sequence is held on to, so that the sheet does not go blank while it closes.
  const [sequence, setSequence] = useState(live);
  if (live && live !== sequence) setSequence(live);
  useEffect(() => (sequence ? () => leaveKeypad(sequence) : undefined), [sequence]);

  const stop = sequence?.stops[at];
  // A reload in a browser lands here with no field to edit.
  if (!sequence || !stop) return <Redirect href="/" />;
  const last = at === sequence.stops.length - 1 && !stop.next;
  return (
    <BottomSheet
      tight
      testID="keypad"
      title={`Keypad for ${stop.label}`}
      accent={sequence.accent}
      header={<Readout stop={stop} />}
      onLayout={({ nativeEvent }) => live && useKeypad.setState({ height: nativeEvent.layout.height })}
    >
      {stop.actions && <ActionKeys actions={stop.actions} />}
      <Keys
        pad={measureOf(stop.field) === 'area' ? 'length' : stop.field.kind}
        nextLabel={last && sequence.finish ? sequence.finish.label : (stop.next?.label ?? 'Next')}
      />
    </BottomSheet>
  );
}
