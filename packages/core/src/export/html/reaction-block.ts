import { SEVERITIES, type Reaction, type Severity } from '../../reaction/reaction';
import { SEVERITY_LEVEL_LABELS } from '../../reaction/reaction-labels';
import { formatTimestamp } from '../../time/time-format';
import {
  formatOmittedPhotos,
  formatReactionDuration,
  listDetailFields,
  type ReportField,
} from '../reaction-fields';
import type { Report, ReportPhotos } from '../report';
import { buildHtml, type Html, type HtmlValue } from './html-template';

const SEVERITY_TAGS = Object.fromEntries(
  SEVERITIES.map((severity) => [severity, renderSeverityTag(severity)]),
) as Record<Severity, Html>;

export function renderReactionBlock(
  reaction: Reaction,
  report: Report,
  photos: ReportPhotos | null,
): Html {
  const { startedAt, severity, notes } = reaction;
  const headingParts = [formatTimestamp(startedAt, report), formatReactionDuration(reaction)];
  const fields = [
    listDetailFields(reaction, report).map(renderField),
    notes !== '' && renderWideField('Notes', notes),
    renderPhotoField(reaction, photos),
  ];
  return buildHtml`<article>
<header><h3>${headingParts.filter(Boolean).join(' · ')}</h3>${SEVERITY_TAGS[severity]}</header>
<dl>${fields}</dl>
</article>
`;
}

function renderSeverityTag(severity: Severity): Html {
  const label = `${SEVERITY_LEVEL_LABELS[severity]} (${severity})`;
  return buildHtml`<p class="tag severity-${severity}"><i></i><i></i><i></i><i></i><i></i>${label}</p>`;
}

function renderField({ label, text }: ReportField): HtmlValue {
  return text !== '' && buildHtml`<div><dt>${label}</dt><dd>${text}</dd></div>`;
}

function renderWideField(label: string, value: HtmlValue): Html {
  return buildHtml`<div class="wide"><dt>${label}</dt><dd>${value}</dd></div>`;
}

function renderPhotoField(reaction: Reaction, photos: ReportPhotos | null): HtmlValue {
  if (reaction.photoFileNames.length === 0) return null;
  if (!photos) return renderWideField('Photos', formatOmittedPhotos(reaction));
  const images = reaction.photoFileNames.map((fileName, index) => {
    const base64 = photos.get(fileName);
    return base64 === undefined
      ? buildHtml`<p class="missing-photo">Photo unavailable</p>`
      : buildHtml`<img alt="Photo ${index + 1}" src="data:image/jpeg;base64,${base64}">`;
  });
  return renderWideField('Photos', buildHtml`<div class="photos">${images}</div>`);
}
