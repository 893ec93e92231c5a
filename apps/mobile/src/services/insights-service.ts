import { selectReactions } from '@/db/repositories/reaction-read-repository';
import { computeInsights, type Insights } from '@dockleaf/core/insights/insights';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { CalendarDate } from '@dockleaf/core/time/calendar-date';
import { getRangeInterval, getRecentRange } from '@dockleaf/core/time/date-range';
import type { ServiceContext } from './app-services';
import { hasEntitlement } from './entitlement-service';

export interface InsightsQuery {
  dayCount: number;
  today: CalendarDate;
  timeZone: string;
}

/** The insights of the last `dayCount` days. */
export interface PeriodInsights extends Insights {
  dayCount: number;
}

export async function loadInsights(
  context: ServiceContext,
  { dayCount, today, timeZone }: InsightsQuery,
): Promise<Result<PeriodInsights, 'subscription_required'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');

  const range = getRecentRange(dayCount, today);
  const reactions = await context.database.runExclusive((connection) =>
    selectReactions(connection, { interval: getRangeInterval(range, timeZone) }),
  );
  return createSuccess({ ...computeInsights(reactions, range, timeZone), dayCount });
}
