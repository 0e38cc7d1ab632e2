export { ApiError, getErrorMessage, hasErrorCode } from './ApiError';
export * from './generated';
export type * from './types';
