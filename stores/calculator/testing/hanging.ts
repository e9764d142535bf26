// What the plan's screen and the project's do, on the pretend phone.

const pure = (name) => jest.requireActual(`@/lib/${name}`);

export const sizeOf = ({ x0, x1, y0, y1 }) => `${(x1 - x0) / 16}" × ${(y1 - y0) / 16}"`;

export const placeOf = ({ surface, layer, x0, x1, y0, y1 }) => [surface.id, layer, x0, x1, y0, y1].join();

/** The plan of the room on the worksheet, as its screen shows it. */
export async function openPlan(phone) {
  const worksheet = phone.worksheet();
  await worksheet.followTicks();
  const { room, hanging } = pure('calculators/drywall/room-plan').roomPlanOf(phone.shown());
  const { markOf, tickedPieces } = pure('calculators/drywall/plan/ticks');
  const { plan } = hanging;
  return {
    plan,
    piece: (surface, at = 0) => plan.surfacePlans[surface].pieces[at],
    ticked: () => [...tickedPieces(plan, phone.app().ticksOf(worksheet.owner()))],
    lost: () =>
      worksheet.calculator.lostTicks(phone.shown(), phone.app().ticksOf(worksheet.owner()))?.message,
    toggle(piece) {
      const layout = pure('calculators/drywall/planning').layoutUnder(piece, room, plan);
      return phone
        .app()
        .changeTicks(worksheet.owner(), (ticks) =>
          pure('calculation/ticks').toggled(ticks, markOf(piece), layout),
        );
    },
  };
}

/** The job as the project's screen shows it. */
export async function openJob(phone, projectId) {
  await phone.app().bringUpToDate(projectId);
  return pure('projects/job/job').jobOf(phone.app().library.project(projectId));
}

/** Sheets by board id. */
export function sheetsCut({ sheets }) {
  const counts = {};
  for (const { board } of sheets) {
    const id = `board:${board.type}:${board.size}`;
    counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
}

export const stockedIn = (job, id) =>
  Object.fromEntries(
    job.stocking.floors.flatMap(({ rooms }) => rooms).find(({ saved }) => saved.id === id)?.sheets ?? [],
  );
