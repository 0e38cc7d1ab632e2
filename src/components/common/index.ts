export { ActionSheet, type SheetAction } from './ActionSheet';
export { FilterSheet } from './FilterSheet';
export { FormScreen } from './FormScreen';
export { ListScreen } from './ListScreen';
export { CopyField, QrCodeCard } from './QrCodeCard';
export { QueryGate, QueryScreen } from './QueryScreen';
export { Receipt } from './Receipt';
export { Screen } from './Screen';
export { EmptyState, ErrorState, NoDataState, NoPermissionState, NoResultsState } from './States';
