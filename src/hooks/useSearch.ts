import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

interface Search {
  text: string;
  setText: (text: string) => void;
  /** The API's `q` parameter: the trimmed text once typing pauses, or undefined when empty. */
  q: string | undefined;
}

export function useSearch(initialText = ''): Search {
  const [text, setText] = useState(initialText);
  const [debouncedText, setDebouncedText] = useState(initialText);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return { text, setText, q: debouncedText.trim() || undefined };
}
