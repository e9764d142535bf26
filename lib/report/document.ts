import { formatFileDate, formatLongDate } from '@/lib/dates';
import { withSuffix } from '@/lib/projects/text';

import { html, type Markup } from './markup';
import { paperStyle } from './paper';
import { warningList } from './parts';

/** The logo is a data address. */
export type Company = { name: string; phone: string; logo: string | null; license?: string };

/** All that one paper says. One that was stored fills this from its record, and so prints as it first did. */
export type Document = {
  /** The project's. */
  name: string;
  /** "Plans" or "Order 2", for its heading and its file's name. */
  kind: string;
  date: Date | number;
  /** The lines under the name. Empty ones are left out. */
  details: string[];
  /** The company as it was then. */
  from?: Pick<Company, 'name' | 'phone' | 'license'>;
  warning?: string;
  body: Markup;
};

/** Without its extension. A long project name gives way to the rest. */
export const fileName = ({ name, kind, date }: Document): string =>
  withSuffix(name, `${kind.replace(/^./, (first) => first.toLowerCase())} ${formatFileDate(date)}`.trim());

function letterhead({ name, phone, logo, license }: Company): Markup | null {
  if (!name && !phone && !logo && !license) return null;
  return html`<header class="letterhead across">
    <div>
      <p class="company">${name}</p>
      <p class="soft">${[phone, license && `License ${license}`].filter(Boolean).join(' · ')}</p>
    </div>
    ${logo && html`<img class="logo" alt="Company logo" src="${logo}" />`}
  </header>`;
}

/** The one template behind the preview and every PDF. It runs no script and fetches nothing. */
export function documentHtml(document: Document, company: Company, reader: string): string {
  const { name, kind, date, warning = '', body } = document;
  const details = [...document.details, [kind, formatLongDate(date)].filter(Boolean).join(' · ')];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${fileName(document)}</title>
        <style>
          ${paperStyle(name)}
        </style>
      </head>
      <body>
        <main class="for-${reader}">
          ${letterhead({ ...company, ...document.from })}
          <h1>${name}</h1>
          ${details.flatMap((detail) => (detail ? html`<p class="soft">${detail}</p>` : []))}
          ${warningList([warning])} ${body}
        </main>
      </body>
    </html>`.markup;
}
