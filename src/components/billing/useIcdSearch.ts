import { useEffect, useState } from 'react';
import { searchIcdCodes } from '../../actions/patients/billingCodeActions';
import { LIMITS } from '../../api/generated/limits';
import type { BillingCode } from '../../domain/billingCodes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';

const DEBOUNCE_MS = 150;

interface IcdSearch {
  status: 'loading' | 'success' | 'unavailable';
  /** While loading, the codes of the previous text. */
  codes: BillingCode[];
  /** Present when a request failed although the phone is online. */
  retrySearch?(): void;
}

export function useIcdSearch(searchText: string): IcdSearch {
  const session = useSession();
  const isOnline = useIsOnline();
  const text = searchText
    .trim()
    .slice(0, LIMITS.CodeSearchRequest.text.maxLength);
  const [reply, setReply] = useState<{
    text: string;
    codes: BillingCode[] | null;
  }>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    let isCurrent = true;
    // The empty text is sent too: it makes the server load its codes while the user types.
    const timer = setTimeout(async () => {
      const codes = await searchIcdCodes(session, text).catch(() => null);
      if (isCurrent) {
        setReply({ text, codes });
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [session, text, isOnline, attemptCount]);

  function retrySearch() {
    setReply(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (!isOnline) {
    return { status: 'unavailable', codes: [] };
  }
  if (reply?.text === text && reply.codes === null) {
    return { status: 'unavailable', codes: [], retrySearch };
  }
  if (text === '') {
    return { status: 'success', codes: [] };
  }
  return {
    status: reply?.text === text ? 'success' : 'loading',
    codes: reply?.codes ?? [],
  };
}
