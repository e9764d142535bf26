import { INSTALLED_SETTINGS, withDefaultWaste } from './settings';

it.each([
  ['as installed', {}, true],
  ['switched off', { wasteSwitchSet: true }, false],
  ['switched on', { wasteSwitchSet: true, wasteChosen: true }, true],
  ['switched off in release 1', { wastePct: 11 }, false],
])('steps the default waste down and up with concrete and paint %s', (_, changes, reaches) => {
  let settings = { ...INSTALLED_SETTINGS, ...changes };
  for (const wastePct of [10, 9, 10, 11]) {
    settings = { ...settings, ...withDefaultWaste(settings, wastePct) };
    expect(settings).toMatchObject({ wastePct, wasteChosen: reaches });
  }
});
