/** One row of totals or details, on screen and on paper. */
export interface LabelledValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}
