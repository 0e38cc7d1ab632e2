import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

interface PinRequest<Result> {
  /** What the PIN confirms, for example `₦252,500.00 to Accra Cotton Ltd, fee included`. */
  summary: string;
  /** Sends the request. It is called again after each wrong PIN. */
  submit: (pin: string) => Promise<Result>;
}

/**
 * Opens the PIN sheet, which handles a wrong, locked or missing PIN itself. Resolves to the result
 * of `submit`, or to null if the user closes the sheet. Rejects with any other error of `submit`.
 */
export type PromptPin = <Result>(request: PinRequest<Result>) => Promise<Result | null>;

export const PinPromptContext = createContext<PromptPin | null>(null);

export function usePinPrompt(): PromptPin {
  return useRequiredContext(PinPromptContext, 'PinPromptContext');
}
