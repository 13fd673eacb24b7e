import { useState } from 'react';

interface EnteredTwice {
  isRepeating: boolean;
  /** The last two entries differed, and the first is being asked for again. */
  isMismatch: boolean;
  enter(secret: string): void;
}

/** A new password or pattern counts only when it is entered the same way twice. */
export function useEnteredTwice(onAgreed: (secret: string) => void): EnteredTwice {
  const [first, setFirst] = useState<string | null>(null);
  const [isMismatch, setMismatch] = useState(false);
  return {
    isRepeating: first !== null,
    isMismatch,
    enter(secret) {
      setMismatch(first !== null && first !== secret);
      setFirst(first === null ? secret : null);
      if (first === secret) onAgreed(secret);
    },
  };
}
