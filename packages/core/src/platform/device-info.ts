import type { DecimalSeparator } from '../text/decimal';
import type { Weekday } from '../time/weekday';

export interface RegionalSettings {
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  decimalSeparator: DecimalSeparator;
  /** An ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
}

export interface VersionInfo {
  appVersion: string;
  /** The name and version, such as `iOS 18.2`. */
  osVersion: string;
}

export interface DeviceInfo {
  getRegionalSettings(): RegionalSettings;
  getVersionInfo(): VersionInfo;
}
