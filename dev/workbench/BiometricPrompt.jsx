import { useKnob } from '../panel/controls.jsx';
import { authenticator } from '../standIns/index.js';

const ANSWERS = { passed: 'Recognise me', failed: 'Don’t recognise me', cancelled: 'Dismiss' };

/** Stands where the phone's own Face ID or fingerprint prompt would. */
export function BiometricPrompt() {
  const prompt = useKnob(authenticator.prompt);
  return (
    prompt && (
      <div className="systemPrompt" role="alertdialog" aria-label={prompt.reason}>
        <strong>{prompt.reason}</strong>
        {Object.entries(ANSWERS).map(([outcome, label]) => (
          <button key={outcome} onClick={() => prompt.answer(outcome)}>
            {label}
          </button>
        ))}
      </div>
    )
  );
}
