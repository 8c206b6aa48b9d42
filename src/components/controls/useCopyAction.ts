import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/hooks';

const CONFIRMATION_DURATION_MS = 2000;

/** `isCopied` is true for a moment after each copy. */
export function useCopyAction(): { isCopied: boolean; copyText(text: string): void } {
  const { services } = useRuntime();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return {
    isCopied,
    copyText: (text) => void services.copyText(text).then(() => setIsCopied(true)),
  };
}
