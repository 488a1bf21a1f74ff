const PLAIN_OR_GROUPED = /^(\d+|[1-9]\d{0,2}([., ]\d{3})+)$/;

/** A whole number as it is typed: "12", "1200" or "1.200". Null for anything else. */
export function readTypedCount(input: string): number | null {
  const text = input.trim();
  return PLAIN_OR_GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : null;
}
