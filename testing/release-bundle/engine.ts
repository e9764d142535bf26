import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants, createContext, runInContext, Script } from 'node:vm';

import type { Host } from './host';

/** Runs a program beside an app's release bundle, in an engine of its own, and resolves to what the program found. */
export type Run = (given: unknown) => Promise<unknown>;

const COMPILER = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform as string];

/** Hermes's command line reads files only with its test methods on. */
const HERMES_HOST = `globalThis.host = ((later, [app, given]) => ({
  given: JSON.parse(new TextDecoder().decode(hermescli.loadFile(given))),
  runApp: () => hermescli.loadHBC(hermescli.loadFile(app)),
  later,
  finish: (json) => print(json),
}))(setTimeout, hermescli.getScriptArgs());`;

const bundled = (program: string, banner = ''): string =>
  buildSync({ entryPoints: [program], bundle: true, target: 'es2022', write: false, banner: { js: banner } })
    .outputFiles[0]?.text ?? '';

export function onNode(program: string, app: string): Run {
  const [code, release] = [bundled(program), new Script(app, { filename: 'release' })];
  return (given) =>
    new Promise((resolve) => {
      const engine = createContext(constants.DONT_CONTEXTIFY);
      const host: Host = {
        given,
        runApp: () => release.runInContext(engine),
        later: setImmediate,
        finish: (json) => resolve(JSON.parse(json)),
      };
      // What Hermes has built in.
      Object.assign(engine, {
        host,
        HermesInternal: { hasPromise: () => true },
        TextEncoder,
        TextDecoder,
        atob,
        btoa,
      });
      runInContext(code, engine);
    });
}

/** The app is compiled as Expo compiles it for the stores. */
export function onHermes(hermes: string, program: string, app: string): Run {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  function write(name: string, text: string) {
    writeFileSync(join(folder, name), text);
    return name;
  }
  function compile(name: string, source: string, ...flags: string[]) {
    const options = ['-emit-binary', '-O', '-w', ...flags, '-out', `${name}.hbc`, write(name, source)];
    execFileSync(require.resolve(`hermes-compiler/hermesc/${COMPILER}`), options, { cwd: folder });
    return `${name}.hbc`;
  }
  const code = compile('program', bundled(program, HERMES_HOST), '-Xes6-block-scoping');
  const command = ['-Xhermes-internal-test-methods', '-b', code, '--', compile('release', app)];
  return async (given) => {
    const options = [...command, write('given', JSON.stringify(given))];
    return JSON.parse(execFileSync(hermes, options, { cwd: folder, encoding: 'utf8' }));
  };
}
