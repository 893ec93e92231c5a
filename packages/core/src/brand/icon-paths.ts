import type { ReliefKind, SymptomKind, TriggerKind } from '../reaction/reaction';

export type IconKind = TriggerKind | SymptomKind | ReliefKind;

export interface StrokePath {
  data: string;
  strokeWidth: number;
}

/** Unfilled SVG paths with round caps and joins, in a 24 by 24 view box. */
export const KIND_ICON_PATHS: Record<IconKind, StrokePath[]> = {
  food: [
    {
      data: 'M5.5 3v5.2a2.75 2.75 0 0 0 5.5 0V3M8.25 3v18M18.5 21V3c-2.4 1.2-3.7 4-3.7 7.6 0 1.6.9 2.6 3.7 2.6',
      strokeWidth: 1.7,
    },
  ],
  pollen: [
    {
      data: 'M10 12.4a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM9.3 8.7a3.5 3.5 0 1 1 5.4 0 3.5 3.5 0 1 1 1.7 5.1A3.5 3.5 0 1 1 12 17a3.5 3.5 0 1 1-4.4-3.2 3.5 3.5 0 1 1 1.7-5.1Z',
      strokeWidth: 1.7,
    },
  ],
  medication: [
    {
      data: 'M4.9 12.7l7.8-7.8a4.5 4.5 0 0 1 6.4 6.4l-7.8 7.8a4.5 4.5 0 0 1-6.4-6.4ZM8.8 8.8l6.4 6.4',
      strokeWidth: 1.7,
    },
  ],
  dander: [
    {
      data: 'M12 12.2c-2.6 0-3.3 2.2-4.7 3.7-1.7 1.9-.6 4.4 1.8 4.2 1.1-.1 1.9-.6 2.9-.6s1.8.5 2.9.6c2.4.2 3.5-2.3 1.8-4.2-1.4-1.5-2.1-3.7-4.7-3.7ZM7.6 6.3a1.6 2.3 0 1 0 3.2 0a1.6 2.3 0 1 0 -3.2 0ZM13.2 6.3a1.6 2.3 0 1 0 3.2 0a1.6 2.3 0 1 0 -3.2 0ZM3.2 11a1.4 1.9 0 1 0 2.8 0a1.4 1.9 0 1 0 -2.8 0ZM18 11a1.4 1.9 0 1 0 2.8 0a1.4 1.9 0 1 0 -2.8 0Z',
      strokeWidth: 1.7,
    },
  ],
  dust: [
    { data: 'M3 9.5h8.3a2.6 2.6 0 1 0-2.4-3.6M3 14h11.8a2.8 2.8 0 1 1-2.6 3.9', strokeWidth: 1.7 },
    {
      data: 'M17.5 5.5h.01M17.6 10h.01M21 8h.01M21 13h.01M4.2 18.2h.01M8 19h.01',
      strokeWidth: 2.3,
    },
  ],
  weather: [
    {
      data: 'M9.3 20a3.4 3.4 0 0 1-.4-6.8 4.7 4.7 0 0 1 9.1.4 3.2 3.2 0 0 1-.2 6.4ZM5.9 11.2a3.3 3.3 0 0 1 5.6-3.5M8.6 2.6v.9M2.4 8.9h.9M4.1 4.4l.7.7M13.1 4.4l-.7.7',
      strokeWidth: 1.7,
    },
  ],
  rash: [
    {
      data: 'M12.4 3.3c4.6-.3 8.3 3 8.3 8 0 5.5-3.6 9.4-9 9.4-4.9 0-8.4-3.3-8.4-8.1 0-5.2 4-9 9.1-9.3ZM7.9 9.8a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0ZM12.6 14.8a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0Z',
      strokeWidth: 1.7,
    },
    { data: 'M14.4 7.9h.01M8.6 15.2h.01M17 11h.01', strokeWidth: 2.2 },
  ],
  itching: [
    {
      data: 'M8.5 4C5 7 8.5 9.5 6 12.5S3.8 16.5 4 18M14.2 4.5c-3.5 3.3 0 6-2.5 9.3S9.5 18.3 9.7 20M20 6c-3.5 3 0 5.5-2.5 8.5s-2.2 4-2 5.5',
      strokeWidth: 1.7,
    },
  ],
  swelling: [
    {
      data: 'M2.5 19.5h1.2c3.6 0 2.7-8.5 8.3-8.5s4.7 8.5 8.3 8.5h1.2M12 4v3.2M5.2 6.6l2 2.4M18.8 6.6l-2 2.4',
      strokeWidth: 1.7,
    },
  ],
  congestion: [
    {
      data: 'M9.7 3c0 3.8-1.3 6-2.8 7.9-2.6 1-2.6 4.6.4 4.7M14.3 3c0 3.8 1.3 6 2.8 7.9 2.6 1 2.6 4.6-.4 4.7M8.6 14.5c1.4-.3 1.8 1.5 3.4 1.5s2-1.8 3.4-1.5M15 18c.8 1 1.3 1.7 1.3 2.3a1.3 1.3 0 0 1-2.6 0c0-.6.5-1.3 1.3-2.3Z',
      strokeWidth: 1.7,
    },
  ],
  breathing_trouble: [
    {
      data: 'M12 3v7.2L9.4 12.5M12 10.2l2.6 2.3M9.4 8.2c0-1.5-1.5-1.9-2.6-.8C4.5 9.7 3 13.6 3 17.9c0 1.7 1.4 2.4 2.9 1.9l1.7-.6c1.2-.4 1.8-1.3 1.8-2.5ZM14.6 8.2c0-1.5 1.5-1.9 2.6-.8 2.3 2.3 3.8 6.2 3.8 10.5 0 1.7-1.4 2.4-2.9 1.9l-1.7-.6c-1.2-.4-1.8-1.3-1.8-2.5Z',
      strokeWidth: 1.7,
    },
  ],
  rest: [
    {
      data: 'M3 5.5v13.5M3 16h18M21 19v-6a3 3 0 0 0-3-3h-6.5v6M5.5 11.8a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0Z',
      strokeWidth: 1.7,
    },
  ],
  removed_trigger: [
    { data: 'M3.4 12a8.6 8.6 0 1 0 17.2 0a8.6 8.6 0 1 0 -17.2 0ZM6 6l12 12', strokeWidth: 1.7 },
  ],
};

/** SVG paths in a 96 by 96 view box, drawn on a square with corner radius 24. */
export const LOGO_PATHS = {
  leaf: 'M75 19c1.5 17-1 32-11 42-9 9-22 11-30 3s-7-21 2-31c9-10 23-13.5 39-14Z',
  stem: { data: 'M35 63 23 76', strokeWidth: 4.5 },
  veins: { data: 'M38 59.5 64 31M43 54h14M50.5 46h13M57.5 38H67', strokeWidth: 3 },
};
