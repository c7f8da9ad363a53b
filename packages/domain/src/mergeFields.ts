/** A payload's optional fields: omitted keeps the stored value, and null restores the default. */
export type FieldChanges<Fields> = {[Key in keyof Fields]?: Fields[Key] | null};

/** Returns the fields of `defaults`, each taken from `changes`, else from `current`, else from `defaults`. */
export function mergeFields<Fields extends object>(
  defaults: Fields,
  current: NoInfer<Fields> | undefined,
  changes: FieldChanges<NoInfer<Fields>>,
): Fields {
  const fields = {...defaults};
  for (const key of Object.keys(defaults) as (keyof Fields)[]) {
    const change = changes[key];
    fields[key] = change === undefined ? (current ?? defaults)[key] : (change ?? defaults[key]);
  }
  return fields;
}
