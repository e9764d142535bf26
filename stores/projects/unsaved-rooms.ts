import { catalogueItem } from '@/lib/calculators/catalogue';
import { changesFor, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { followingTheRoom } from '@/lib/calculators/drywall/migrate';
import { savedEditsFor } from '@/stores/calculator/saved-edits';

/**
 * Makes a change to many rooms in their unsaved edits too. An edit holds the whole room, so Update would otherwise
 * put the old height back. Resolves to how to undo that.
 */
export async function changeUnsavedRooms(ids: readonly string[], changes: RoomChanges): Promise<() => void> {
  const { useEdits, worksheetFor } = savedEditsFor(catalogueItem('drywall'));
  await useEdits.load();
  const before = useEdits.getState().byId;
  for (const id of ids.filter((each) => each in before)) {
    const worksheet = worksheetFor(id);
    const form = followingTheRoom(worksheet.filled());
    worksheet.edit({ ...form, ...changesFor(form, changes) });
  }
  const after = useEdits.getState().byId;
  return () => {
    const { byId } = useEdits.getState();
    const asLeft = Object.entries(before).filter(([id]) => byId[id] === after[id]);
    if (asLeft.length) void useEdits.update({ byId: { ...byId, ...Object.fromEntries(asLeft) } });
  };
}
