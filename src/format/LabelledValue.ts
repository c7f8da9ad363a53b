/** One row of totals or details, on screen and on paper. */
export interface LabelledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** Leaves out the labels that have no value. */
export function listPresentValues(values: Record<string, string | null | false>): LabelledValue[] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [{label, value}] : []));
}
