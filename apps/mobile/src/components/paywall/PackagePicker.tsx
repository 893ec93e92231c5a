import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { RadioOption } from '@/components/ui/RadioOption';
import { WrapRow } from '@/components/ui/WrapRow';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { PaywallState } from '@/hooks/use-paywall';
import { messages } from '@/i18n/messages';
import type { BillingPeriod } from '@dockleaf/core/platform/billing-service';

const PERIOD_ORDER: BillingPeriod[] = ['yearly', 'monthly'];
const PLACEHOLDER_HEIGHTS = [68, 68];

interface PackagePickerProps {
  paywall: PaywallState;
}

export function PackagePicker({ paywall }: PackagePickerProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const { packagesQuery, selectedPackage, selectPeriod } = paywall;

  if (packagesQuery.isPending) return <LoadingPlaceholder heights={PLACEHOLDER_HEIGHTS} />;
  if (packagesQuery.isError) {
    const retryAction = {
      label: messages.common.retry,
      onPress: () => void packagesQuery.refetch(),
    };
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        {...messages.paywall.storeUnavailable}
        actions={[retryAction]}
      />
    );
  }

  const packages = PERIOD_ORDER.flatMap((period) =>
    packagesQuery.data.filter((candidate) => candidate.period === period),
  );
  return (
    <View role="radiogroup" aria-label={messages.paywall.plans} style={styles.list}>
      {packages.map(({ period, localizedPrice }) => {
        const { title, subtitle } = messages.paywall.periods[period];
        const isSelected = period === selectedPackage?.period;
        return (
          <RadioOption
            key={period}
            label={`${title}, ${localizedPrice}, ${subtitle}`}
            checked={isSelected}
            onSelect={() => selectPeriod(period)}
            style={[controlStyles.card, styles.option, isSelected && styles.selectedOption]}>
            <AppIcon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? palette.primary : palette.outline}
              size={ICON_SIZE.lg}
            />
            <WrapRow style={styles.description}>
              <View style={styles.titles}>
                <AppText variant="cardTitle">{title}</AppText>
                <AppText variant="secondary" muted>
                  {subtitle}
                </AppText>
              </View>
              <AppText variant="screenTitle">{localizedPrice}</AppText>
            </WrapRow>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { gap: SPACING.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  selectedOption: { borderColor: palette.primary },
  description: { flex: 1, justifyContent: 'space-between' },
  titles: { flexShrink: 1 },
}));
