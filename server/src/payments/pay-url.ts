import type { Config } from '../config/config.js';

/** The first path segment of a pay URL, by the source that its payments get. */
export const PAY_PATH_PREFIXES = { invoice: 'i', link: 'l', checkout: 'c' } as const;

export type OnlineSource = keyof typeof PAY_PATH_PREFIXES;

export function buildPayPath(source: OnlineSource, token: string): string {
  return `/${PAY_PATH_PREFIXES[source]}/${token}`;
}

export function buildPayUrl(config: Config, source: OnlineSource, token: string): string {
  return config.PUBLIC_URL + buildPayPath(source, token);
}
