import { warmUpKeypad } from '@/components/keypad/warm-up';
import { CATALOGUE, type CatalogueItem } from '@/lib/calculators/catalogue';
import { useFavourites } from '@/stores/app/favourites';
import { runWhenIdle } from '@/stores/app/idle';
import { drawAhead } from '@/stores/app/navigation';
import { newWorkFor } from '@/stores/calculator/new-work';

const MOST_DRAWN_AHEAD = 2;
const AFTER_FAVOURITES = ['drywall', 'right-angle'];

const readDraft = (item: CatalogueItem) => newWorkFor(item).useDraft.load();

/** While Home is idle, draws the calculators most likely to be opened, and reads the others' drafts. Returns how to stop. */
export function warmUpCalculators(): () => void {
  const likely = [...new Set([...useFavourites.getState().types, ...AFTER_FAVOURITES])]
    .flatMap((type) => CATALOGUE.filter((item) => item.type === type))
    .slice(0, MOST_DRAWN_AHEAD);
  let stopped = false;
  const stopSteps = runWhenIdle([
    async () => {
      await Promise.all(likely.map(readDraft));
      if (!stopped) drawAhead(likely.map(({ type }) => type));
    },
    ...CATALOGUE.map((item) => () => readDraft(item)),
    ...warmUpKeypad(),
  ]);
  return () => {
    stopped = true;
    stopSteps();
    drawAhead([]);
  };
}
