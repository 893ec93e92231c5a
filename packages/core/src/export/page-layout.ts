import type { PageLayout } from '../platform/printer';

const MARGIN = 40;
const LETTER_LAYOUT: PageLayout = { width: 612, height: 792, margin: MARGIN };
const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: MARGIN };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_LAYOUT : A4_LAYOUT;
}
