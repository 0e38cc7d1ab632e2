import { z } from 'zod';

/** Removes what differs between a printed and a typed serial: case, spaces and dashes. */
export function getSerialKey(serial: string): string {
  return serial.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

export const serialSchema = z
  .string('Enter the serial number.')
  .trim()
  .max(60)
  .refine(
    (serial) => /^[A-Z0-9]{4,32}$/.test(getSerialKey(serial)),
    'A serial number has 4 to 32 letters and digits.',
  );
