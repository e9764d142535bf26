import type { Drawing, Tone } from '@/lib/drawing/scene';
import { svgNodes, viewBoxOf, type SvgNode } from '@/lib/drawing/svg';

import { html, type Markup } from './markup';
import { noteList } from './parts';

/** Greys only, so that a drawing reads the same from a black and white printer. */
const ON_PAPER: Record<Tone, string> = {
  ground: '#FFFFFF',
  solid: '#FFFFFF',
  hollow: '#E2E2E2',
  ink: '#000000',
  soft: '#222222',
  faint: '#444444',
  guide: '#999999',
  accent: '#000000',
  accentTint: '#CCCCCC',
  warning: '#444444',
  good: '#444444',
  inverse: '#FFFFFF',
};

const hyphenated = (name: string) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

// prettier-ignore
function element({ tag, attributes, children = [] }: SvgNode): Markup {
  const written = Object.entries(attributes).flatMap(([name, value]) =>
    value === undefined || name === 'testID' ? [] : html` ${hyphenated(name)}="${String(value)}"`,
  );
  return html`<${tag}${written}>${typeof children === 'string' ? children : children.map(element)}</${tag}>`;
}

/** A drawing for the PDF. `id` must be unique in the document. */
// prettier-ignore
export function drawingFigure({ scene, notes }: Drawing, id: string): Markup {
  const nodes = svgNodes(scene, { colours: ON_PAPER, fontFamily: 'inherit', id });
  return html`<figure>
    <svg role="img" aria-label="${scene.words}" viewBox="${viewBoxOf(scene)}" width="${String(Math.round(scene.view.width))}">${nodes.map(element)}</svg>
    ${noteList(notes)}
  </figure>`;
}
