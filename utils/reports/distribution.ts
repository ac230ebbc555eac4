import { sum } from "es-toolkit/math/sum";

const DISTRIBUTION_STEP_MINUTES = 15;

/** Splits `amount`, up to the total capacity, into one share for each of `capacities`, round-robin by `stepSize`. */
function distributeAmount(amount: number, capacities: readonly number[], stepSize: number): number[] {
  const slots = capacities.map((capacity) => ({ capacity, share: 0 }));
  let remainingAmount = Math.min(amount, sum(capacities));
  while (remainingAmount > 0) {
    for (const slot of slots) {
      const increment = Math.min(stepSize, remainingAmount, slot.capacity - slot.share);
      slot.share += increment;
      remainingAmount -= increment;
    }
  }
  return slots.map(({ share }) => share);
}

export function distributeMinutes(minutes: number, capacities: readonly number[]): number[] {
  return distributeAmount(minutes, capacities, DISTRIBUTION_STEP_MINUTES);
}

export function distributeCount(count: number, capacities: readonly number[]): number[] {
  return distributeAmount(count, capacities, 1);
}
