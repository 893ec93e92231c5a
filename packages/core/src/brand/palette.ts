// Colors named by Material 3 role. They are in core because the theme and the report share them.

export const LIGHT_PALETTE = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EEE7',
  onSurface: '#25302B',
  onSurfaceVariant: '#586861',
  outline: '#7F8F88',
  outlineVariant: '#E7E3DA',
  primary: '#3F6F5E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F0E8',
  onPrimaryContainer: '#27493D',
  error: '#B3262E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3E1',
  onErrorContainer: '#861A21',
  severity: {
    1: { container: '#E3F1E6', onContainer: '#225C3C', fill: '#6BAA83' },
    2: { container: '#F5F0D0', onContainer: '#62520E', fill: '#C9B141' },
    3: { container: '#FDEACB', onContainer: '#7F4705', fill: '#E69A35' },
    4: { container: '#FCDFD0', onContainer: '#933510', fill: '#DC6C3C' },
    5: { container: '#FAD9DA', onContainer: '#9C1C27', fill: '#C23843' },
  },
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#101714',
  surface: '#1A2320',
  surfaceVariant: '#242F2B',
  onSurface: '#ECF1ED',
  onSurfaceVariant: '#A7B5AE',
  outline: '#74847D',
  outlineVariant: '#2B3833',
  primary: '#8CC2AB',
  onPrimary: '#0E251C',
  primaryContainer: '#21382F',
  onPrimaryContainer: '#C5E5D6',
  error: '#F59A98',
  onError: '#430A0E',
  errorContainer: '#451B1D',
  onErrorContainer: '#FBCFCD',
  severity: {
    1: { container: '#1C3828', onContainer: '#A9DDBB', fill: '#6FB78B' },
    2: { container: '#373315', onContainer: '#E5D784', fill: '#CDB950' },
    3: { container: '#422D10', onContainer: '#F7C683', fill: '#E8A349' },
    4: { container: '#472515', onContainer: '#F8B393', fill: '#E37E52' },
    5: { container: '#4A1C20', onContainer: '#F8AEB1', fill: '#E0606A' },
  },
};
