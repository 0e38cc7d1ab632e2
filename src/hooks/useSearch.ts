import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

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
