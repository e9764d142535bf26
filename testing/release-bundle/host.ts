// This folder's programs share an engine with the app, so they use nothing of Node's. See engine.ts.

export type Host = {
  given: unknown;
  runApp(): void;
  /** Runs this once the microtasks are done. */
  later(run: () => void): void;
  finish(json: string): void;
};

export const { host } = globalThis as unknown as { host: Host };

export type Outcome<Found> = { found: Found; fault?: undefined } | { found?: undefined; fault: string };

/** Runs a program's work on what it was given, and hands back what it found or threw. */
export function runProgram<Given, Found>(work: (given: Given) => Promise<Found>): void {
  void work(host.given as Given)
    .then(
      (found): Outcome<Found> => ({ found }),
      (fault): Outcome<Found> => ({ fault: String((fault as Error)?.stack ?? fault) }),
    )
    .then((outcome) => host.finish(JSON.stringify(outcome)));
}

export function fail(why: string): never {
  throw new Error(why);
}
