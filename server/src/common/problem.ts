import { z } from 'zod';

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.output<typeof fieldErrorSchema>;

/** RFC 9457 problem details. `detail` is written for the user; `code` is stable for programs. */
export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string(),
    title: z.string(),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    meta: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'Problem' });
export type ProblemDetails = z.output<typeof problemSchema>;

/** An expected refusal. Throwing it rolls back the surrounding database transaction. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Pick<ProblemDetails, 'errors' | 'meta'> = {},
  ) {
    super(detail);
  }

  /** @param noun The user's word for the record, for example `invoice`. */
  static notFound(noun: string): Problem {
    return new Problem(404, 'not_found', `We couldn’t find that ${noun}.`);
  }

  static forbidden(detail = 'Your role doesn’t allow this. Ask an owner or admin.'): Problem {
    return new Problem(403, 'permission_denied', detail);
  }

  /** The record's current state does not allow the request. */
  static conflict(code: string, detail: string): Problem {
    return new Problem(409, code, detail);
  }

  static invalidFields(errors: FieldError[]): Problem {
    return new Problem(422, 'validation_failed', 'Some details need another look.', { errors });
  }

  static invalidField(field: string, message: string, code = 'validation_failed'): Problem {
    return new Problem(422, code, message, { errors: [{ field, message }] });
  }
}
