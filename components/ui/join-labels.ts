/** Joins the visible texts of a control into one accessibility label. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
