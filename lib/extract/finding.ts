// Something that looks like a date or a number. Its value is null when it turns out not to be one.
export interface Finding {
  match: RegExpExecArray;
  value: string | null;
}
