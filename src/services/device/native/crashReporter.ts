import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../types';

/** Keeps the name and stack frames of `error`. Its message may quote a customer's details. */
function removeMessage(error: Error): Error {
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  // A build without Firebase's configuration file has no Firebase app and reports nothing.
  if (getApps().length === 0) return { recordError() {}, setBusinessId() {} };

  // Also installs the handlers for uncaught errors and unhandled promise rejections.
  const crashlytics = getCrashlytics();

  return {
    recordError: (error) => recordError(crashlytics, removeMessage(error), error.name),
    setBusinessId: (businessId) => void setAttribute(crashlytics, 'business_id', businessId ?? ''),
  };
}
