import { useEffect, useState } from 'react';

/** `value` once it has stayed the same for `delay` milliseconds, and until then what it was before. */
export function useSettled<T>(value: T, delay: number): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
