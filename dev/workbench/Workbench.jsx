import './workbench.css';

import { useEffect, useState } from 'react';

import { createApp } from '../../mobile-app/app/createApp.jsx';
import { ControlPanel } from '../panel/ControlPanel.jsx';
import * as standIns from '../standIns/index.js';
import { BiometricPrompt } from './BiometricPrompt.jsx';
import { options } from './options.js';
import { prepareVault } from './prepareVault.js';

// Browser tests drive the stand-ins through this, as the panel does.
window.standIns = standIns;

const Morrowleaf = createApp(standIns);
const preparing = prepareVault(standIns, options).catch(console.error);

/** The real app in a phone-sized frame, beside the controls of its stand-ins. */
export function Workbench() {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => void preparing.then(() => setIsReady(true)), []);
  return (
    <div className="workbench">
      <main className="phone">
        {isReady ? <Morrowleaf /> : <p className="waiting">Preparing…</p>}
        <BiometricPrompt />
      </main>
      <ControlPanel />
    </div>
  );
}
