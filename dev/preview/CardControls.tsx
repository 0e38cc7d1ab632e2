import { useState, type ReactElement } from 'react';

/** Presents a card to the newest pending Tap to Pay read of the dev server's fake rail. */
export function CardControls({ apiUrl }: { apiUrl: string }): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function presentCard(declineCode?: string): Promise<void> {
    try {
      const response = await fetch(`${apiUrl}/dev/api/rail/card-reads/present`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ declineCode }),
      });
      setErrorMessage(response.ok ? null : (await response.json()).detail);
    } catch {
      setErrorMessage('The dev server didn’t answer.');
    }
  }

  return (
    <section>
      <h3>Present a card to Tap to Pay</h3>
      <div className="device-controls-selectors">
        <button onClick={() => void presentCard()}>Approving card</button>
        <button onClick={() => void presentCard('51')}>Declining card</button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
