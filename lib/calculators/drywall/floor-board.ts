import type { FloorRules } from '@/lib/calculation/floor-rules';
import type { ChoiceField, Form, Option } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { readChoice, showField } from '@/lib/forms/read-field';

import { DRYWALL_FIELDS } from './fields';

export const FLOOR_FIELDS = [
  'board',
  'ceilingBoard',
  'framing',
  'ceilingFraming',
  'layers',
  'ceilingLayers',
  'finish',
] as const;
export type FloorField = (typeof FLOOR_FIELDS)[number];
type Choices = Record<FloorField, string>;

/** The wall's field that a ceiling's "As walls" stands for. */
const AS_WALLS: Partial<Record<FloorField, FloorField>> = {
  ceilingBoard: 'board',
  ceilingFraming: 'framing',
  ceilingLayers: 'layers',
};

const fieldOf = (name: FloorField): ChoiceField => DRYWALL_FIELDS[name];

/** Backer is for a surround, never a whole floor. */
export const floorOptions = (name: FloorField): Option[] =>
  fieldOf(name).options.filter(({ value }) => value !== 'backer');

const eachField = (valueOf: (name: FloorField) => string) =>
  Object.fromEntries(FLOOR_FIELDS.map((name) => [name, valueOf(name)])) as Choices;

export const choiceLabel = (name: FloorField): string => fieldOf(name).label;

/** As its row shows it. A value that only a later release knows reads as the usual one. */
export function choiceIn(form: Form, name: FloorField): string {
  const field = fieldOf(name);
  const usual = typeof field.initial === 'string' ? field.initial : (field.options[0]?.value ?? '');
  return readChoice(field, textAt(form, name) || usual).value ?? usual;
}

/** With each "As walls" spelled out. */
const choicesOf = (form: Form): Choices =>
  eachField((name) => choiceIn(form, choiceIn(form, name) === 'same' ? (AS_WALLS[name] ?? name) : name));

/** A bath takes moisture-resistant walls of the floor's thickness, and a garage under rooms a Type X lid. */
function choicesFor({ use }: Form, floor: Form): Choices {
  const isThick = ['typeX', 'thickMoisture'].includes(choiceIn(floor, 'board'));
  return choicesOf({
    ...floor,
    ...(use === 'bath' && { board: isThick ? 'thickMoisture' : 'moisture' }),
    ...(use === 'garageUnder' && { ceilingBoard: 'typeX' }),
  });
}

/** The fewest changes that give a form these choices. */
function changesTo(form: Form, wanted: Choices): Form {
  return Object.fromEntries(
    FLOOR_FIELDS.flatMap((name) => {
      const wall = AS_WALLS[name];
      const asWalls = wall && wanted[wall] === wanted[name];
      const has = choiceIn(form, name) === 'same' ? asWalls : choiceIn(form, name) === wanted[name];
      return has ? [] : [[name, asWalls ? 'same' : wanted[name]]];
    }),
  );
}

const applies = (room: Form, name: FloorField) => fieldOf(name).when?.(room, room) ?? true;

/** A room with no ceiling has no lid to choose, and a tally no board. */
const applying = (room: Form, changes: Form): Form =>
  Object.fromEntries(Object.entries(changes).filter(([name]) => applies(room, name as FloorField)));

const SIDES = [
  { board: 'board', layers: 'layers', framing: 'framing' },
  { board: 'ceilingBoard', layers: 'ceilingLayers', framing: 'ceilingFraming' },
] as const;

/** Those of the choices that are `told`: 1/2" regular walls on 16", 5/8" Type X lid on 24", level 4. */
function inWords(choices: Choices, told: (name: FloorField) => boolean, lid = 'lid'): string {
  const show = (name: FloorField) => showField(fieldOf(name), choices[name]);
  const [walls, ceiling] = SIDES.map(({ board, layers, framing }) => {
    const saysLayers = told(layers) && (choices[layers] !== '1' || !told(board));
    const before = [saysLayers && `${choices[layers]}-layer`, told(board) && show(board)];
    return { before: before.filter(Boolean).join(' '), after: told(framing) ? `on ${show(framing)}` : '' };
  });
  const side = (name: string, words = { before: '', after: '' }) =>
    (words.before || words.after) && [words.before, name, words.after].filter(Boolean).join(' ');
  const sides =
    side('', walls) === side('', ceiling)
      ? [side(`walls and ${lid}`, walls)]
      : [side('walls', walls), side(lid, ceiling)];
  return [...sides, told('finish') && `level\u00a0${choices.finish}`].filter(Boolean).join(', ');
}

/** A bath or a garage is no pattern for the rest of its floor. */
export const isOrdinaryRoom = (room: Form): boolean => !/^(bath|garage)/.test(textAt(room, 'use'));

/** What a room has unlike its floor, and would lose by these changes. Empty when it loses nothing. */
export function lostChoices(room: Form, floor: Form, changes: Form): string {
  const [own, usual, after] = [choicesOf(room), choicesOf(floor), choicesOf({ ...room, ...changes })];
  return inWords(
    own,
    (name) => applies(room, name) && own[name] !== usual[name] && own[name] !== after[name],
  );
}

export const FLOOR_BOARD: FloorRules = {
  start: (kind, floor) => changesTo({}, choicesFor(kind, floor)),

  follow(room, from, to) {
    const own = choicesOf(room);
    // A bath that was given the floor's plain board follows that.
    const rules = [room, {}].map((kind) => [choicesFor(kind, from), choicesFor(kind, to)] as const);
    const wanted = eachField(
      (name) => rules.find(([was]) => was[name] === own[name])?.[1][name] ?? own[name],
    );
    return applying(room, changesTo(room, wanted));
  },

  take: (room, floor) => applying(room, changesTo(room, choicesFor(room, floor))),

  share(room, floor) {
    const own = choicesOf(room);
    const isPattern = isOrdinaryRoom(room) && !Object.values(own).includes('backer');
    return isPattern ? applying(room, changesTo(floor, own)) : {};
  },

  floorWords: (floor) => inWords(choicesOf(floor), () => true, 'lids'),

  roomWords: (room) => inWords(choicesOf(room), (name) => applies(room, name)),

  departures(room, floor) {
    const [own, usual] = [choicesOf(room), choicesOf(floor)];
    return inWords(own, (name) => applies(room, name) && own[name] !== usual[name]);
  },
};
