import { useState } from 'react';
import {
  AppText,
  ListGroup,
  ListRow,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../components';
import RateSheet from '../../components/mileage/RateSheet';
import { TEXT } from '../../constant/text';
import { findRate } from '../../domain/deduction';
import { getYear } from '../../domain/months';
import type { MileageRate } from '../../domain/records';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useMileageRates } from '../../hooks/useMileageRates';
import { formatShortDate } from '../../utils/format';

const LABELS = TEXT.mileage.rates;

function YearList({ rates }: { rates: MileageRate[] }) {
  const currentYear = getYear(useCurrentDate());
  const [sheet, setSheet] = useState({ year: currentYear, isOpen: false });
  const years = [
    ...new Set([currentYear, currentYear - 1, ...rates.map(rate => rate.year)]),
  ].sort((first, second) => second - first);
  return (
    <>
      <ListGroup>
        {years.map(year => {
          const firstRate = findRate(rates, `${year}-01-01`);
          const lastRate = findRate(rates, `${year}-12-31`);
          return (
            <ListRow
              key={year}
              title={String(year)}
              subtitle={
                lastRate && lastRate !== firstRate
                  ? LABELS.formatChange(
                      lastRate.centsPerMile,
                      formatShortDate(lastRate.effectiveDate),
                    )
                  : undefined
              }
              value={
                firstRate
                  ? LABELS.formatPerMile(firstRate.centsPerMile)
                  : LABELS.notSet
              }
              hasChevron
              onPress={() => setSheet({ year, isOpen: true })}
            />
          );
        })}
      </ListGroup>
      <RateSheet
        {...sheet}
        rates={rates}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}

export default function MileageRatesScreen() {
  return (
    <ScreenLayout>
      <ScreenHeader title={LABELS.screenTitle} />
      <QueryView query={useMileageRates()}>
        {rates => (
          <ScreenScroll>
            <YearList rates={rates} />
            <AppText variant="caption" color="textSecondary">
              {LABELS.explanation}
            </AppText>
          </ScreenScroll>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
