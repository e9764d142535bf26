import type Fraction from 'fraction.js';

import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { serialsOf } from '@/lib/forms/serials';
import { larger } from '@/lib/measure/exact';
import { formatExactLength } from '@/lib/measure/format';
import { TAPE_SLACK } from '@/lib/measure/tape';

import { ceilingIs } from './conditions';
import { ROOM_FIELDS } from './fields';
import { valueAt, vaultsIn, walkIn, wallOf } from './room-form';

// A ceiling follows the walls that it came from. It is tied to them for as long as their sizes agree.

const lengthAt = (form: Form, path: string) => valueAt(form, path, ROOM_FIELDS.length);
const same = (one?: Fraction, other?: Fraction) => one === other || (!!one && !!other && one.equals(other));

/** The longer of walls 1 and 3, and of walls 2 and 4, as they were numbered before any was removed. */
function spansOf(form: Form): (Fraction | undefined)[] {
  const walls = itemsAt(form, 'walls');
  const serials = serialsOf(walls.map(({ serial }) => ({ serial: Number(serial) || null })));
  return [0, 1].map((first) => {
    const pair = walls.flatMap((wall, at) =>
      serials[at] === first || serials[at] === first + 2 ? (lengthAt(wall, 'length') ?? []) : [],
    );
    return pair.length ? pair.reduce(larger) : undefined;
  });
}

function turnsOneWay(form: Form): boolean {
  const { sides } = walkIn(form);
  return sides.slice(0, -1).every(({ turn }) => turn === sides[0]?.turn);
}

const gablesIn = (form: Form) =>
  itemsAt(form, 'walls').flatMap(({ shape }, at) => (shape === 'gable' ? at : []));

/** A ceiling that is given by its size takes the walls' new lengths, or their outline once they are no rectangle. */
function ceilingSize(before: Form, after: Form): Changes {
  if (!ceilingIs(before, 'flat', 'vaulted') || !turnsOneWay(before)) return {};
  const [was, now] = [spansOf(before), spansOf(after)];
  const names = [
    ['ceilingLength', 'ceilingWidth'],
    ['ceilingWidth', 'ceilingLength'],
  ].find((pair) =>
    pair.every(
      (name, at) => was[at] && same(lengthAt(before, name), was[at]) && after[name] === before[name],
    ),
  );
  if (!names) return {};
  // Under an outline, a raked wall would slope a lid that was measured level.
  if (!turnsOneWay(after) && !itemsAt(after, 'walls').some(({ shape }) => shape === 'raked')) {
    const wall = String((gablesIn(after)[0] ?? names.indexOf('ceilingWidth')) + 1);
    return {
      ceilingShape: 'outline',
      vaults: ceilingIs(after, 'vaulted') ? [{ wall, rise: textAt(after, 'ceilingRise') }] : [],
    };
  }
  return Object.fromEntries(
    names.flatMap((name, at) =>
      now[at] && !same(now[at], was[at]) ? [[name, formatExactLength(now[at])]] : [],
    ),
  );
}

/** Where each vault's rise is in the form, and the walls that close its ends. */
function vaultsOver(form: Form): { path: string; gables: number[] }[] {
  // A gable of another span, such as a dormer's, is no end of this vault.
  const width = lengthAt(form, 'ceilingWidth');
  const spansIt = (at: number) =>
    width && lengthAt(form, `walls.${at}.length`)?.sub(width).abs().lte(TAPE_SLACK);
  if (ceilingIs(form, 'vaulted')) return [{ path: 'ceilingRise', gables: gablesIn(form).filter(spansIt) }];
  if (!ceilingIs(form, 'outline')) return [];
  const placed = vaultsIn(form);
  return itemsAt(form, 'vaults').map((vault, at) => ({
    path: `vaults.${at}.rise`,
    gables: placed.find(({ gables }) => gables[0] === wallOf(vault))?.gables ?? [wallOf(vault)],
  }));
}

/** The rise that a gable was given for itself, or by its peak. */
function ownRise(form: Form, at: number): Fraction | undefined {
  const wall = itemsAt(form, 'walls')[at];
  if (wall?.shape !== 'gable') return undefined;
  const height = lengthAt(form, 'height');
  return wall.peak ? height && lengthAt(wall, 'peak')?.sub(height) : lengthAt(wall, 'rise');
}

/** A vault and its gables have one rise, whichever of them it is keyed on. A gable of another height keeps its own. */
function vaultRises(before: Form, after: Form): Changes {
  const changes: Changes = {};
  if (before.height !== after.height || itemsAt(before, 'vaults').length !== itemsAt(after, 'vaults').length)
    return changes;
  for (const { path, gables } of vaultsOver(before)) {
    const was = lengthAt(before, path);
    const tied = gables.filter(
      (at) => !textAt(after, `walls.${at}.height`) && same(ownRise(before, at) ?? was, was),
    );
    const rise = [lengthAt(after, path), ...tied.map((at) => ownRise(after, at))].find(
      (each) => each?.gt(0) && !same(each, was),
    );
    if (!rise) continue;
    changes[path] = formatExactLength(rise);
    for (const at of tied.filter((gable) => !same(ownRise(after, gable) ?? rise, rise)))
      Object.assign(changes, { [`walls.${at}.rise`]: changes[path], [`walls.${at}.peak`]: '' });
  }
  return changes;
}

/** What else changes in the ceiling when a wall is mended, and in the gables when a vault is. */
export function followWalls(before: Form, after: Form): Changes {
  const isMended =
    before.mode === 'walls' &&
    after.mode === 'walls' &&
    before.ceilingShape === after.ceilingShape &&
    itemsAt(before, 'walls').length === itemsAt(after, 'walls').length;
  return isMended ? { ...vaultRises(before, after), ...ceilingSize(before, after) } : {};
}
