import type { PlanOffer } from '../../../domain/subscription';

/** The offer's price divided by `periodCount`: "$119.99" */
export function formatPrice(
  { priceCents, currency }: PlanOffer,
  periodCount = 1,
): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(
    priceCents / 100 / periodCount,
  );
}
