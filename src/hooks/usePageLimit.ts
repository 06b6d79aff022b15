import { useState } from 'react';

export const FIRST_PAGE_SIZE = 40;

/** The row limit of a list that loads more as it scrolls. It resets when `listKey` changes. */
export function usePageLimit(
  listKey: unknown,
): [limit: number, extendLimit: (totalCount: number) => void] {
  const [extension, setExtension] = useState({
    listKey,
    limit: FIRST_PAGE_SIZE,
  });
  const limit =
    extension.listKey === listKey ? extension.limit : FIRST_PAGE_SIZE;
  function extendLimit(totalCount: number) {
    if (limit < totalCount) {
      setExtension({ listKey, limit: limit * 2 });
    }
  }
  return [limit, extendLimit];
}
