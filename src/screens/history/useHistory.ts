import { useCallback, useState } from 'react';
import { useLoad, type Load } from '../../components/hooks/useLoad';
import { readingMatcher } from '../../helpers/readingSearch';
import { useDaybook } from '../../store/context';
import type { Reading } from '../../types/records';

const PAGE = 8;

export interface HistoryModel {
  readonly readings: readonly Reading[];
  readonly isEmpty: boolean;
  readonly load: Load<void>;
  readonly query: string;
  readonly onQuery: (text: string) => void;
  readonly onMore: () => void;
}

export function useHistory(): HistoryModel {
  const { practice } = useDaybook();
  const { shelf } = practice;
  const { names } = shelf;
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(PAGE);
  // The newest page is shown first; the rest follows in the background, for search and scrolling.
  const load = useLoad(
    useCallback(
      () => shelf.load(names.slice(-PAGE)).then(() => practice.loadAll()),
      [practice, shelf, names],
    ),
  );

  const matches = readingMatcher(query);
  const readings: Reading[] = [];
  for (const reading of practice.newestFirst) {
    if (matches(reading) && readings.push(reading) === count) break;
  }

  return {
    readings,
    isEmpty: names.length === 0,
    load,
    query,
    onQuery(text) {
      setQuery(text);
      setCount(PAGE);
    },
    onMore: () => setCount(readings.length + 3 * PAGE),
  };
}
