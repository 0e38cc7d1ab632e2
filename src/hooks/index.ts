export { useAccount, useBusiness, usePermissions } from './useAccount';
export {
  useApiMutation,
  useBusinessMutation,
  useRefreshQueries,
  type ApiMutation,
} from './useApiMutation';
export { useAppNavigation, useOpenRoute, useOpenSubject } from './useAppNavigation';
export { useConfirm, useConfirmDiscard } from './useConfirm';
export { useCopyText } from './useCopyText';
export { useCountdown } from './useCountdown';
export { useDates } from './useDates';
export { useDebouncedValue } from './useDebouncedValue';
export { useDeviceServices } from './useDeviceServices';
export { useFormSubmit } from './useFormSubmit';
export { useIsOnline } from './useIsOnline';
export { useMoneyAction, type MoneyAction } from './useMoneyAction';
export { usePinPrompt } from './usePinPrompt';
export { useMoneyFormatter, useReference, type FormatMoney } from './useReference';
export {
  useBusinessKey,
  useBusinessList,
  useBusinessQuery,
  useUserQuery,
  type ListQuery,
} from './useScopedQuery';
export { useSearch } from './useSearch';
export { useSession } from './useSession';
export { useShareDownload, useShareReceipt } from './useShareFile';
export { useToast } from './useToast';
