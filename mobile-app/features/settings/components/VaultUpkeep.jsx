import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOffer, useToday, useVault } from '../../../hooks/index.js';
import { useDamageWords } from '../hooks/useDamageWords.js';

const SWEEP_DELAY_MS = 20_000;

/** Takes up what a newer release wrote at once, and sweeps unused media when launch is well over. */
export function VaultUpkeep() {
  const vault = useVault();
  const today = useToday();
  useEffect(() => void vault.transfer.adoptParked().catch(console.warn), [vault]);
  useEffect(() => {
    const timer = setTimeout(() => vault.media.sweep().catch(console.warn), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [vault, today]);
  useDamageAlert();
  return null;
}

/** Says once that a record would not open. Settings goes on saying it. */
function useDamageAlert() {
  const { t } = useTranslation();
  const message = useDamageWords();
  const offer = useOffer();
  const hasTold = useRef(false);
  useEffect(() => {
    if (!message || hasTold.current) return;
    hasTold.current = true;
    offer({ message, isError: true, label: t('settings.damage.details'), screen: 'Storage' });
  }, [message, offer, t]);
}
