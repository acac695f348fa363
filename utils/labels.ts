/** "Oak Street · Oct 8". Empty labels are omitted. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}
