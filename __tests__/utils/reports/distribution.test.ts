import { sum } from "es-toolkit/math/sum";
import * as fc from "fast-check";

import { distributeMinutes } from "@/utils/reports/distribution";

test("distributed shares add up and stay within their capacities", () => {
  const property = fc.property(fc.array(fc.nat(1440), { maxLength: 31 }), fc.nat(), (capacities, randomValue) => {
    const minutes = randomValue % (sum(capacities) + 1);
    const shares = distributeMinutes(minutes, capacities);
    expect(sum(shares)).toBe(minutes);
    expect(shares.filter((share, index) => share < 0 || share > capacities[index])).toEqual([]);
  });
  fc.assert(property, { seed: 5 });
});
