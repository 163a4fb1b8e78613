import { useEffect, useState } from "react";

/** Returns the time in epoch milliseconds, and renders the caller again every second. */
export function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
