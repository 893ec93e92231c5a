import type { ReactionContent } from '../reaction/reaction';
import {
  formatMedication,
  RELIEF_KIND_LABELS,
  SYMPTOM_KIND_LABELS,
  TRIGGER_KIND_LABELS,
} from '../reaction/reaction-labels';
import { foldText, sanitizeText } from '../text/text-normalization';

/** Returns the stored text that search terms are matched against. */
export function buildSearchText(reaction: ReactionContent): string {
  const parts = [
    ...reaction.triggers.flatMap(({ kind, detail }) => [TRIGGER_KIND_LABELS[kind], detail]),
    ...reaction.symptoms.map((kind) => SYMPTOM_KIND_LABELS[kind]),
    ...reaction.reliefs.flatMap((relief) => [
      RELIEF_KIND_LABELS[relief.kind],
      formatMedication(relief),
    ]),
    ...reaction.customValues.map(({ value }) => value),
    reaction.locationLabel,
    reaction.notes,
  ];
  return foldSearchText(parts.join(' '));
}

/** A reaction matches when its search text contains every term. */
export function parseSearchTerms(query: string): string[] {
  const terms = foldSearchText(sanitizeText(query)).split(/[ ,]/);
  return [...new Set(terms)].filter((term) => term !== '');
}

/** Also replaces a decimal comma, because a number that is shown as `2,7` is stored as `2.7`. */
function foldSearchText(text: string): string {
  return foldText(text).replace(/(\d),(?=\d)/g, '$1.');
}
