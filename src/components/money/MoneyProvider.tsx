import { useCallback, useState, type ReactNode } from 'react';
import { MoneyRequestsContext, useMoneyRequests } from '../../hooks/useMoneyRequests';
import { PinPromptContext, type PromptPin } from '../../hooks/usePinPrompt';
import { SheetHost } from '../ui/SheetHost';
import { CheckingSheet } from './CheckingSheet';
import { PinSheet, type PinPrompt } from './PinSheet';

/** Provides `usePinPrompt` and `useMoneyAction`. It hosts the sheets, so that they can use both. */
export function MoneyProvider({ children }: { children: ReactNode }): ReactNode {
  // The prompt stays set while its sheet closes.
  const [prompt, setPrompt] = useState<(PinPrompt & { id: number; isOpen: boolean }) | null>(null);

  const promptPin = useCallback<PromptPin>(
    ({ summary, submit }) =>
      new Promise<Awaited<ReturnType<typeof submit>> | null>((resolve, reject) =>
        setPrompt((previous) => ({
          id: (previous?.id ?? 0) + 1,
          isOpen: true,
          summary,
          submit: async (pin) => resolve(await submit(pin)),
          onError: reject,
          onCancel: () => resolve(null),
        })),
      ).finally(() => setPrompt((current) => current && { ...current, isOpen: false })),
    [],
  );
  const moneyRequests = useMoneyRequests(promptPin);

  return (
    <PinPromptContext value={promptPin}>
      <MoneyRequestsContext value={moneyRequests}>
        <SheetHost>
          {children}
          {prompt && <PinSheet key={prompt.id} isOpen={prompt.isOpen} prompt={prompt} />}
          <CheckingSheet request={moneyRequests.unresolvedRequest} />
        </SheetHost>
      </MoneyRequestsContext>
    </PinPromptContext>
  );
}
