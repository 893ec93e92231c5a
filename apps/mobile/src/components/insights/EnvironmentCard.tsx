import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/AppIcon';
import { Section } from '@/components/ui/Section';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { messages } from '@/i18n/messages';
import { formatDayPartHours } from '@dockleaf/core/insights/insight-format';
import type { KindCount } from '@dockleaf/core/insights/kind-counts';
import type { DayPart } from '@dockleaf/core/insights/time-counts';
import type { EnvironmentSetting } from '@dockleaf/core/reaction/reaction';
import { SETTING_LABELS } from '@dockleaf/core/reaction/reaction-labels';
import { InsightCard } from './InsightCard';
import { ShareRow } from './ShareRow';

const ICONS: Record<EnvironmentSetting | DayPart, IconName> = {
  indoor: 'home-outline',
  outdoor: 'leaf-outline',
  unknown: 'help-circle-outline',
  morning: 'cafe-outline',
  afternoon: 'sunny-outline',
  evening: 'cloudy-night-outline',
  night: 'moon-outline',
};

const text = messages.insights.environment;

interface EnvironmentCardProps {
  settings: KindCount<EnvironmentSetting>[];
  dayParts: KindCount<DayPart>[];
  totalCount: number;
}

export function EnvironmentCard({
  settings,
  dayParts,
  totalCount,
}: EnvironmentCardProps): ReactNode {
  const { uses24HourClock } = useDeviceLocale();
  const loggedSettings = settings.filter(({ count }) => count > 0);
  return (
    <InsightCard title={text.title} caption={messages.insights.formatShareCaption(totalCount)}>
      {loggedSettings.some(({ kind }) => kind !== 'unknown') && (
        <Section label={text.setting}>
          <View>
            {loggedSettings.map(({ kind, count }) => (
              <ShareRow
                key={kind}
                icon={ICONS[kind]}
                label={SETTING_LABELS[kind]}
                count={count}
                totalCount={totalCount}
              />
            ))}
          </View>
        </Section>
      )}
      <Section label={text.timeOfDay}>
        <View>
          {dayParts.map(({ kind, count }) => (
            <ShareRow
              key={kind}
              icon={ICONS[kind]}
              label={text.dayParts[kind]}
              detail={formatDayPartHours(kind, uses24HourClock)}
              count={count}
              totalCount={totalCount}
            />
          ))}
        </View>
      </Section>
    </InsightCard>
  );
}
