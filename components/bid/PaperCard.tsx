import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, ValueRow } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colour } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import { optionsOf, termsOf } from '@/lib/projects/agreement/offer';
import { onceEachGap, type Gap } from '@/lib/projects/gaps';
import { isUnnamedRoom } from '@/lib/projects/labels';
import { formatMoneyChange } from '@/lib/projects/money';
import type { Project } from '@/lib/projects/project';
import { followsSource } from '@/lib/projects/trades';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { useBranding } from '@/stores/projects/branding';
import { renameCalculation } from '@/stores/projects/calculation-menu';
import { editDetails } from '@/stores/projects/project-menu';

import { GapsNote } from './GapsNote';

/** What the client reads besides the scope and the price. `shownGaps` are the price's own, which it need not repeat. */
export function PaperCard({ project, shownGaps }: { project: Project; shownGaps: readonly Gap[] }) {
  const branding = useBranding();
  const { days, exclusions, payment } = termsOf(project, branding);
  const options = optionsOf(project);
  const lacking = [
    !exclusions && 'exclusions',
    !payment && 'payment terms',
    !branding.license && 'license number',
  ].filter(Boolean);
  const unnamed = project.calculations.find(
    (saved) => isUnnamedRoom(saved.label) && !followsSource(project, saved),
  );
  const pencil = <Icon name="create-outline" size={18} tint={colour.muted} />;
  return (
    <Card title="On the client's bid">
      <ListRow
        inset
        testID="bid-client"
        title="Client"
        detail={
          [project.client, project.address].filter(Boolean).join(' · ') || 'Add their name and address.'
        }
        mark={pencil}
        onPress={() => editDetails(project.id)}
      />
      {unnamed && (
        <ListRow
          inset
          testID="name-room"
          title={`Name ${unnamed.label}`}
          detail="The client won't know which room that is."
          mark={pencil}
          onPress={() => requirePro() && renameCalculation(unnamed)}
        />
      )}
      <ListRow
        inset
        testID="edit-terms"
        title="Terms"
        detail={`Holds for ${formatCount(days, 'day')}.${lacking.length ? ` Add your ${lacking.join(', ')}.` : ''}`}
        mark={pencil}
        onPress={() => requirePro() && goTo({ pathname: '/bid-terms', params: { project: project.id } })}
      />
      {options.length > 0 && (
        <View testID="bid-options">
          <AppText variant="strong">Options</AppText>
          <AppText variant="small">What you left out of the order is offered at its own price.</AppText>
          {options.map(({ rooms: [room], price, gaps }) => (
            <ValueRow
              key={room.id}
              label={room.title}
              value={gaps.length ? 'No price yet' : formatMoneyChange(price)}
            />
          ))}
        </View>
      )}
      <GapsNote
        project={project}
        gaps={onceEachGap(options.flatMap(({ gaps }) => gaps)).filter(
          ({ id }) => !shownGaps.some((gap) => gap.id === id),
        )}
        outcome="Until that is settled, an option prints with no price."
      />
    </Card>
  );
}
