import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { measureOf } from '@/lib/forms/entry';
import { leaveKeypad, useKeypad } from '@/stores/app/keypad';

import { ActionKeys } from './ActionKeys';
import { Keys } from './Keys';
import { Readout } from './Readout';

export function KeypadSheet() {
  const live = useKeypad((keypad) => keypad.run);
  const at = useKeypad((keypad) => keypad.at);
  // The last run is held on to, so that the sheet does not go blank while it closes.
  const [run, setRun] = useState(live);
  if (live && live !== run) setRun(live);
  useEffect(() => (run ? () => leaveKeypad(run) : undefined), [run]);

  const stop = run?.stops[at];
  // A reload in a browser lands here with no field to edit.
  if (!run || !stop) return <Redirect href="/" />;
  const last = at === run.stops.length - 1 && !stop.next;
  return (
    <BottomSheet
      tight
      testID="keypad"
      title={`Keypad for ${stop.label}`}
      accent={run.accent}
      header={<Readout stop={stop} />}
      onLayout={({ nativeEvent }) => live && useKeypad.setState({ height: nativeEvent.layout.height })}
    >
      {stop.actions && <ActionKeys actions={stop.actions} />}
      <Keys
        pad={measureOf(stop.field) === 'area' ? 'length' : stop.field.kind}
        nextLabel={last && run.finish ? run.finish.label : (stop.next?.label ?? 'Next')}
      />
    </BottomSheet>
  );
}
