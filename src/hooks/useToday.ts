import { useEffect, useState } from 'react';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { getBusinessDate, type PlainDate } from '@/domain/period';

import { useGetNow } from './useGetNow';
import { useShop } from './useShop';

const MINUTE_MS = 60_000;

/** The corrected time, renewed at each full minute and when the app enters the foreground. */
export function useCurrentTime(): Date {
  const { lifecycle } = usePlatform();
  const getNow = useGetNow();
  const [now, setNow] = useState(getNow);

  useEffect(() => lifecycle.onForeground(() => setNow(getNow())), [lifecycle, getNow]);
  useEffect(() => {
    const timer = setTimeout(() => setNow(getNow()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, getNow]);
  return now;
}

/** The shop's business date. It changes at the shop's midnight. */
export function useToday(): PlainDate {
  return getBusinessDate(useCurrentTime(), useShop().timeZone);
}
