import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 300;

export function useDebouncedValue<Value>(value: Value, delayMs = SEARCH_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

interface Search {
  /** The debounced, trimmed text for the request. Undefined while it is empty. */
  term: string | undefined;
  clear: () => void;
  /** Spread onto `SearchBar`. */
  inputProps: { value: string; onChangeText: (text: string) => void };
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const term = useDebouncedValue(text.trim()) || undefined;
  return { term, clear: () => setText(''), inputProps: { value: text, onChangeText: setText } };
}
