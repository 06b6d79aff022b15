import Car from 'lucide-react-native/icons/car';
import { ListRow } from '..';
import { TEXT } from '../../constant/text';
import { findRate } from '../../domain/deduction';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useMileageRates } from '../../hooks/useMileageRates';
import { useAppNavigation } from '../../navigation/routes';

export default function MileageRateRow() {
  const navigation = useAppNavigation();
  const rates = useMileageRates().data;
  const rate = findRate(rates ?? [], useCurrentDate());
  const labels = TEXT.mileage.rates;
  return (
    <ListRow
      icon={Car}
      tone="primary"
      title={labels.title}
      value={
        rates &&
        (rate ? labels.formatPerMile(rate.centsPerMile) : labels.notSet)
      }
      hasChevron
      onPress={() => navigation.navigate('MileageRates')}
    />
  );
}
