const SECTIONS = 4;

export interface Axis {
  lowest: number;
  span: number;
  ticks: number[];
}

/** An axis in round, whole steps that holds the values and zero. */
export function axisFor(values: number[]): Axis {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const roughStep = Math.max((max - min) / SECTIONS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);

  const lowest = Math.floor(min / step) * step;
  const sections = Math.max(Math.ceil((max - lowest) / step), 1);
  const ticks = Array.from(
    { length: sections + 1 },
    (_tick, index) => lowest + index * step,
  );
  return { lowest, span: sections * step, ticks };
}
