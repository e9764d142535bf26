import { addDays } from 'date-fns/addDays';
import { useState } from 'react';

import { PickerRow } from '@/components/form/PickerRow';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { colour } from '@/constants/tokens';
import { formatFileDate } from '@/lib/dates';
import { floorTitle } from '@/lib/projects/floors';
import type { OrderChoices } from '@/lib/projects/orders/draft';
import { dayText } from '@/lib/projects/orders/wording';
import type { Project } from '@/lib/projects/project';
import { readText, TEXT_RULES } from '@/lib/projects/text';
import { editDetails } from '@/stores/projects/project-menu';

const DAYS_OFFERED = 60;

const daysFromToday = () => [
  { value: '', label: 'No date' },
  ...Array.from({ length: DAYS_OFFERED }, (_, ahead) => {
    const value = formatFileDate(addDays(Date.now(), ahead));
    return { value, label: dayText(value), detail: ['Today', 'Tomorrow'][ahead] };
  }),
];

type Props = {
  project: Project;
  floors: string[];
  /** Some of the job has been ordered already. */
  begun: boolean;
  choices: OrderChoices;
  onChange: (changes: Partial<OrderChoices>) => void;
};

export function Delivery({ project, floors, begun, choices, onChange }: Props) {
  const [days] = useState(daysFromToday);
  const toggled = (floor: string) =>
    floors.filter((each) => choices.floors.includes(each) !== (each === floor));
  return (
    <Card title="Delivery">
      {floors.length > 1 && (
        <ButtonRow role="group" aria-label="Floors to order">
          <Chip
            testID="order-all-floors"
            role="checkbox"
            label={begun ? 'All that is left' : 'Whole job'}
            selected={!choices.floors.length}
            grow
            onPress={() => onChange({ floors: [] })}
          />
          {floors.map((floor) => (
            <Chip
              key={floor}
              testID={`order-floor-${floor}`}
              role="checkbox"
              label={floorTitle(floor)}
              selected={choices.floors.includes(floor)}
              grow
              onPress={() => onChange({ floors: toggled(floor) })}
            />
          ))}
        </ButtonRow>
      )}
      {project.standing === 'ordinary' && (
        <ListRow
          inset
          testID="deliver-to"
          title="Deliver to"
          detail={project.address || "Add the job's address."}
          mark={<Icon name="create-outline" size={18} tint={colour.muted} />}
          onPress={() => editDetails(project.id)}
        />
      )}
      <PickerRow
        testID="deliver-on"
        label="Deliver on"
        options={days}
        value={choices.deliverOn}
        onChange={(deliverOn) => onChange({ deliverOn })}
      />
      <TextField
        testID="supplier-note"
        label="Note for the supplier"
        placeholder="Boom truck, gate code"
        value={choices.note}
        error={readText(TEXT_RULES.note, choices.note).error}
        onChangeText={(note) => onChange({ note })}
      />
    </Card>
  );
}
