import { useEffect, useState } from 'react';
import {
  fetchAddressPrecision,
  type AddressPrecision,
} from '../../actions/schedule/pinActions';
import { TEXT } from '../../constant/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import FieldMessage from '../FieldMessage';

const DEBOUNCE_MS = 700;

/** Says whether the address being typed will get a pin. It never blocks saving. */
export default function AddressCheck({ address }: { address: string }) {
  const session = useSession();
  const isOnline = useIsOnline();
  const query = address.trim();
  const [result, setResult] = useState<{
    query: string;
    precision: AddressPrecision | null;
  }>();

  useEffect(() => {
    if (query === '' || !isOnline) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      // The address is geocoded again when it syncs, so a failed check shows nothing.
      const precision = await fetchAddressPrecision(session, query).catch(
        () => null,
      );
      if (isCurrent) {
        setResult({ query, precision });
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [session, query, isOnline]);

  if (result?.query === query && result.precision) {
    return (
      <FieldMessage
        message={TEXT.map.addressCheck[result.precision]}
        tone={result.precision === 'not_found' ? 'warning' : 'success'}
      />
    );
  }
  return query !== '' && !isOnline ? (
    <FieldMessage message={TEXT.map.addressCheck.offline} tone="neutral" />
  ) : null;
}
