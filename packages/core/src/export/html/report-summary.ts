import type { IconKind } from '../../brand/icon-paths';
import { formatShare } from '../../insights/insight-format';
import { MIN_CHART_REACTION_COUNT } from '../../insights/insights';
import { rankSymptomKinds, rankTriggerKinds, type KindCount } from '../../insights/kind-counts';
import { rankMedications, rankTriggerNames } from '../../insights/name-counts';
import { SYMPTOM_KIND_LABELS, TRIGGER_KIND_LABELS } from '../../reaction/reaction-labels';
import type { Report } from '../report';
import { listReportFigures } from '../report-figures';
import { renderSection } from './html-elements';
import { buildHtml, type Html } from './html-template';
import { renderMonthlySeverity } from './monthly-severity';
import { renderKindIcon } from './report-icons';
import { renderMedications, renderSeriousReactions, renderTriggerNames } from './summary-tables';

export function renderSummary(report: Report): Html {
  const { reactions } = report;
  const figures = listReportFigures(report).map(
    ({ label, text }) => buildHtml`<p><b>${text}</b> ${label}</p>`,
  );
  return buildHtml`<div class="figures">${figures}</div>
<div class="columns">
  ${renderKindCounts('Suspected triggers', rankTriggerKinds(reactions), TRIGGER_KIND_LABELS, report)}
  ${renderKindCounts('Symptoms', rankSymptomKinds(reactions), SYMPTOM_KIND_LABELS, report)}
</div>
<div class="columns">
  <div>
    ${hasCharts(report) && renderMonthlySeverity(report)}
    ${renderMedications(rankMedications(reactions))}
  </div>
  ${renderTriggerNames(rankTriggerNames(reactions))}
</div>
${renderSeriousReactions(report)}`;
}

function renderKindCounts<Kind extends IconKind>(
  title: string,
  counts: KindCount<Kind>[],
  labels: Record<Kind, string>,
  report: Report,
): Html {
  const rows = counts.map(
    ({ kind, count }) => buildHtml`<div class="kind">
      ${renderKindIcon(kind)} <span>${labels[kind]}</span> <b>${count}</b>
      ${hasCharts(report) && renderShare(count, report.reactions.length)}
    </div>`,
  );
  return renderSection(title, rows.length > 0 && rows);
}

function renderShare(count: number, reactionCount: number): Html {
  const percentage = ((100 * count) / reactionCount).toFixed(1);
  return buildHtml`<span class="share">${formatShare(count, reactionCount)}</span>
    <div class="track"><div style="width: ${percentage}%"></div></div>`;
}

function hasCharts({ reactions }: Report): boolean {
  return reactions.length >= MIN_CHART_REACTION_COUNT;
}
