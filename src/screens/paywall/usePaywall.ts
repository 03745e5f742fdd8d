import { useCallback, useRef, useState } from 'react';
import { useLoad, type Load } from '../../components/hooks/useLoad';
import { useRoutes } from '../../components/hooks/useRoutes';
import type { Product } from '../../services/billing/billing';
import { useDaybook, useLauncher } from '../../store/context';
import type { Outcome } from '../../store/ProStore';

export interface PaywallModel {
  readonly products: Load<readonly Product[]>;
  readonly isSandbox: boolean;
  readonly problem: string | undefined;
  readonly onBuy: (productId: string) => void;
  readonly onRestore: () => void;
}

export function usePaywall(): PaywallModel {
  const { pro } = useDaybook();
  const { notices } = useLauncher();
  const routes = useRoutes();
  const busy = useRef(false);
  const [problem, setProblem] = useState<string>();

  const attempt = async (deal: () => Promise<Outcome>): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    const { ok, message } = await deal();
    busy.current = ok;
    if (!ok) return setProblem(message);
    notices.say(message);
    if (routes.isFocused()) routes.goBack();
  };

  return {
    products: useLoad(useCallback(() => pro.products(), [pro])),
    isSandbox: pro.isSandbox,
    problem,
    onBuy: (productId) => void attempt(() => pro.purchase(productId)),
    onRestore: () => void attempt(() => pro.restore()),
  };
}
