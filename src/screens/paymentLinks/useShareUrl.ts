import { useBusiness, useDeviceServices, useMoneyFormatter, useToast } from '../../hooks';

interface SharedRequest {
  url: string;
  purpose: string | null;
  amountMinor: number | null;
  currency: string;
}

/** The returned function opens the share sheet with a sentence that ends in the pay URL. */
export function useShareUrl(): (request: SharedRequest) => void {
  const { share } = useDeviceServices();
  const business = useBusiness();
  const formatMoney = useMoneyFormatter();
  const showToast = useToast();
  return ({ url, purpose, amountMinor, currency }) => {
    const words = [
      `Pay ${business.name}`,
      amountMinor !== null && formatMoney(amountMinor, currency),
      purpose && `for ${purpose}`,
    ];
    share
      .shareText({ message: `${words.filter(Boolean).join(' ')}: ${url}` })
      .catch(() => showToast('This phone couldn’t share that. Copy the link instead.', 'error'));
  };
}
