import { SceneView } from '@/components/drawing/SceneView';
import { FieldGrid } from '@/components/form/FieldGrid';
import { ItemFields, ItemList, useItemList } from '@/components/form/ItemList';
import { Button } from '@/components/ui/Button';
import { colour } from '@/constants/tokens';
import { describeVault } from '@/lib/calculators/drywall/item-text';
import { newVault } from '@/lib/room/edits';
import { floorScene } from '@/lib/room/floor-sketch';
import { vaultsIn, walkIn } from '@/lib/room/room-form';

import { OwnBoardFields } from './choices';
import { InWall } from './InWall';
import { RemoveButton } from './RemoveButton';

/** The vaulted parts of a ceiling that follows the walls. The rest of it is flat. */
export function VaultList() {
  const list = useItemList('vaults');
  const { form, items, full } = list;
  const next = newVault(form);
  return (
    <ItemList
      list={list}
      describe={(vault, at) => describeVault(form, vault, at)}
      editor={(_, at) => (
        <>
          <SceneView
            scene={floorScene(walkIn(form), vaultsIn(form))}
            ground={colour.bar}
            fit
            testID="vault-sketch"
          />
          <InWall path={`vaults.${at}.wall`} label="Its gable is on" />
          <FieldGrid>
            <ItemFields list="vaults" at={at} names={['rise', 'length']} />
          </FieldGrid>
          <FieldGrid>
            <OwnBoardFields item={`vaults.${at}`} />
          </FieldGrid>
          <RemoveButton testID="remove-vault" onPress={() => list.remove(at, 'Removed the vault')} />
        </>
      )}
    >
      <Button
        testID="add-vault"
        icon="add"
        label="Add a vault"
        disabled={full || !next}
        onPress={() => next && list.append({ vaults: [...items, next] })}
      />
    </ItemList>
  );
}
