import { withTimeout } from 'es-toolkit/promise';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';

type StorePrice = { status: 'loading' | 'unavailable' } | { status: 'loaded'; text: string };

const PRICE_TIMEOUT_MS = 15_000;

export function useStorePrice() {
  const { billing } = useAdapters();
  const [price, setPrice] = useState<StorePrice>({ status: 'loading' });

  const loadPrice = useCallback(() => {
    setPrice({ status: 'loading' });
    withTimeout(() => billing.getPrice(), PRICE_TIMEOUT_MS).then(
      (text) => setPrice({ status: 'loaded', text }),
      () => setPrice({ status: 'unavailable' }),
    );
  }, [billing]);
  useEffect(loadPrice, [loadPrice]);

  return { price, loadPrice };
}
