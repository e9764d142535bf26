import type { Results } from '@/lib/calculation/calculation';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import type { Form } from '@/lib/forms/fields';
import { fillForm, itemsAt } from '@/lib/forms/form';
import { followingTheRoom } from '@/lib/room/edits';
import { INSTALLED_SETTINGS } from '@/lib/settings';

/** In release 1 each wall had its own height, 8' if untouched, and its own peak. */
function fromRelease1(form: Form): Form {
  const { ceilingBoard, ceilingSheet, sheet } = fillForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  const walls = itemsAt(form, 'walls').map((wall) => ({ height: "8'", ...wall }));
  return followingTheRoom({
    ...form,
    ...(walls.length > 0 && { walls }),
    // A ceiling's sheet then counted only beside a board of its own.
    ...(ceilingBoard === 'same' && ceilingSheet !== 'same' && { ceilingSheet: 'same' }),
    // Its plans hung every wall across, and their ticks stand for those pieces.
    ...((sheet === '4x9' || sheet === '4x10') && { hang: 'across' }),
  });
}

/** Until release 2, a ceiling's layers counted only beside a board of its own. */
function fromRelease2(form: Form): Form {
  const { ceilingBoard, ceilingLayers } = fillForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  return ceilingBoard === 'same' && ceilingLayers !== 'same' ? { ...form, ceilingLayers: 'same' } : form;
}

export const migrateForm = (form: Form, fromVersion: number): Form =>
  fromRelease2(fromVersion < 2 ? fromRelease1(form) : form);

export const migrateResults = (results: Results): Results => ({
  ...results,
  sections: results.sections.map((each) =>
    each.title === 'The working' ? { ...each, title: 'The math' } : each,
  ),
});
