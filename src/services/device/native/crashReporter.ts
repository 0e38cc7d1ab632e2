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

/** Wraps Crashlytics' global handler, which would send an uncaught error's message. */
function redactUncaughtErrors(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    reportError(error instanceof Error ? removeMessage(error) : new Error('NonError'), isFatal),
  );
}

export function createCrashReporter(): CrashReporter {
  // A build without Firebase's configuration file has no Firebase app and reports nothing.
  if (getApps().length === 0) return { recordError() {}, setBusinessId() {} };

  // Also installs the handlers for uncaught errors and unhandled promise rejections.
  const crashlytics = getCrashlytics();
  // A debug build reports nothing, and its error overlay needs the message.
  if (!__DEV__) redactUncaughtErrors();

  return {
    recordError: (error) => recordError(crashlytics, removeMessage(error), error.name),
    setBusinessId: (businessId) => void setAttribute(crashlytics, 'business_id', businessId ?? ''),
  };
}
