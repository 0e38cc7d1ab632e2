export const RECIPIENT_TYPE_OPTIONS = [
  { value: 'bank', label: 'Bank account' },
  { value: 'business', label: 'Tillwell user' },
] as const;
