import { DISCLAIMER_LINE } from '../../brand/brand';
import { formatDateRange } from '../../time/time-format';
import { REPORT_TITLE, type Report, type ReportPhotos } from '../report';
import { buildHtml, type Html } from './html-template';
import { renderReactionBlock } from './reaction-block';
import { renderLogo } from './report-icons';
import { REPORT_STYLES } from './report-styles';
import { renderSummary } from './report-summary';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** The template of the HTML file and of the PDF. `photos` is null when they are not included. */
export function* renderHtmlReport(report: Report, photos: ReportPhotos | null): Generator<string> {
  yield renderDocumentStart(report).toString();
  for (const [index, reaction] of report.reactions.entries()) {
    const block = renderReactionBlock(reaction, report, photos);
    yield (index === 0 ? prependListHeading(block) : block).toString();
  }
  yield '</main></body></html>\n';
}

function renderDocumentStart(report: Report): Html {
  const { reportName, timeZone } = report;
  const rangeText = formatDateRange(report.range);
  return buildHtml`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${REPORT_TITLE}, ${rangeText}</title>
${REPORT_STYLES}
</head>
<body><main>
<p class="disclaimer">${DISCLAIMER_LINE}</p>
<header class="title">
  <div>
    <h1>${REPORT_TITLE}</h1>
    ${reportName !== '' && buildHtml`<p class="name">${reportName}</p>`}
    <p class="muted">${rangeText} · times in ${timeZone} · self-reported</p>
  </div>
  ${renderLogo()}
</header>
${renderSummary(report)}
`;
}

/** WebKit ignores `break-after: avoid`, so a wrapper keeps the heading with the first block. */
function prependListHeading(firstBlock: Html): Html {
  return buildHtml`<div class="unbroken"><h2 class="list-heading">All reactions</h2>${firstBlock}</div>`;
}
