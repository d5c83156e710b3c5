import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

/** Reads the relay's /info. status is 'loading', 'loaded' or 'failed'. */
export function useRelayInfo() {
  const { deedAnalyzer } = useServices().adapters;
  const [{ status, relayInfo }, setState] = useState({ status: 'loading' });

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const controller = new AbortController();
    deedAnalyzer.getInfo({ signal: controller.signal }).then(
      (loadedInfo) => setState({ status: 'loaded', relayInfo: loadedInfo }),
      () => setState({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [deedAnalyzer, status]);

  return { status, relayInfo, reloadInfo: () => setState({ status: 'loading' }) };
}
