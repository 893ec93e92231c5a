import type { ScreenPrivacy } from '@dockleaf/core/platform/screen-privacy';

export const screenPrivacyAdapter: ScreenPrivacy = {};
