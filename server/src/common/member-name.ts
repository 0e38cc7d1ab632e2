import { sql, type Column, type SQL } from 'drizzle-orm';

/** Selects the name of the user in `userIdColumn` at read time, so that deletion anonymises it. */
export function selectMemberName<Name extends string | null = string>(
  userIdColumn: Column,
): SQL<NoInfer<Name>> {
  return sql<Name>`(
    select case when u.deleted_at is null then coalesce(u.display_name, u.email) else 'Deleted user' end
    from users u where u.id = ${userIdColumn}
  )`;
}
