import { buildHtml, type Html, type HtmlValue } from './html-template';

/** Without `content`, the section says that nothing was recorded. */
export function renderSection(title: HtmlValue, content: HtmlValue): Html {
  return buildHtml`<section>
<h2>${title}</h2>
${content || buildHtml`<p class="muted">None recorded</p>`}
</section>`;
}

export function renderTable(className: string, headers: string[], rows: HtmlValue[][]): Html {
  const headerCells = headers.map((header) => buildHtml`<th>${header}</th>`);
  const bodyRows = rows.map(
    (cells) => buildHtml`<tr>${cells.map((cell) => buildHtml`<td>${cell}</td>`)}</tr>\n`,
  );
  return buildHtml`<table class="${className}">
<thead><tr>${headerCells}</tr></thead>
<tbody>${bodyRows}</tbody>
</table>`;
}
