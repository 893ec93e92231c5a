import {
  KIND_ICON_PATHS,
  LOGO_PATHS,
  type IconKind,
  type StrokePath,
} from '../../brand/icon-paths';
import { LIGHT_PALETTE } from '../../brand/palette';
import { buildHtml, type Html } from './html-template';

const { primary, background } = LIGHT_PALETTE;

export function renderLogo(): Html {
  return buildHtml`<svg class="logo" viewBox="0 0 96 96" aria-hidden="true">
    <rect width="96" height="96" rx="24" fill="${primary}"/>
    <path d="${LOGO_PATHS.leaf}" fill="${background}"/>
    ${renderStroke(LOGO_PATHS.stem, background)}${renderStroke(LOGO_PATHS.veins, primary)}
  </svg>`;
}

export function renderKindIcon(kind: IconKind): Html {
  const strokes = KIND_ICON_PATHS[kind].map((path) => renderStroke(path, primary));
  return buildHtml`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${strokes}</svg>`;
}

function renderStroke({ data, strokeWidth }: StrokePath, color: string): Html {
  return buildHtml`<path d="${data}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}
