import { formatEuro } from '@/domain/money';
import { markup, type Markup } from '@/templates/markup';

export function renderAmount(cents: number): Markup {
  return markup`<td class="number">${formatEuro(cents)}</td>`;
}

export function renderSection(
  title: string,
  headers: { texts: string[]; amounts: string[] },
  rows: Markup[],
): Markup | null {
  if (rows.length === 0) return null;
  return markup`
    <section>
      <h2>${title}</h2>
      <table class="list">
        <thead>
          <tr>
            ${headers.texts.map((header) => markup`<th>${header}</th>`)}
            ${headers.amounts.map((header) => markup`<th class="right">${header}</th>`)}
          </tr>
        </thead>
        <tbody>${rows}</tbody>
      </table>
    </section>`;
}
