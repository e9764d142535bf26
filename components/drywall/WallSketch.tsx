import { SceneView } from '@/components/drawing/SceneView';
import { sketchWall } from '@/lib/calculators/drywall/sketch';
import type { Form } from '@/lib/forms/fields';

/** A wall as seen from the room, redrawn as it is measured, so that a slip shows before Calculate. */
export function WallSketch({ form, wall, editing }: { form: Form; wall: number; editing?: Form }) {
  const scene = sketchWall(form, wall, editing);
  return scene && <SceneView scene={scene} fit testID="wall-sketch" />;
}
