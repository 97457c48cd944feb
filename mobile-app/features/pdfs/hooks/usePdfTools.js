import { useDevice, useVault } from '../../../hooks/index.js';
import { createWorkshop } from '../services/workshop.js';

const toolsByVault = new WeakMap();

/** What this feature's services work with. Screens and the background share one workshop. */
export function usePdfTools() {
  const vault = useVault();
  const { clock, files, textRecognition } = useDevice();
  if (!toolsByVault.has(vault)) {
    toolsByVault.set(vault, { vault, clock, files, textRecognition, workshop: createWorkshop() });
  }
  return toolsByVault.get(vault);
}
