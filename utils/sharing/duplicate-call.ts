import type { Call } from "@/schemas/call";
import { normalizeSearchText } from "@/utils/common/search-text";

type CallIdentity = Pick<Call, "name" | "address" | "lat" | "lng">;

/** With two of three identifiers, a call is still recognized after it was renamed or its pin was moved. */
const SUFFICIENT_MATCH_COUNT = 2;

/** Returns one predicate for each of the name, address and coordinates that `identity` has. */
function createMatchers(identity: CallIdentity): ((call: Call) => boolean)[] {
  const matchers = (["name", "address"] as const)
    .filter((field) => identity[field] !== "")
    .map((field) => {
      const expectedText = normalizeSearchText(identity[field]);
      return (call: Call) => normalizeSearchText(call[field]) === expectedText;
    });
  if (identity.lat !== undefined) matchers.push(({ lat, lng }) => lat === identity.lat && lng === identity.lng);
  return matchers;
}

/** Returns the call that matches most of the name, address and coordinates of `identity`: two, or its only one. */
export function findDuplicateCall(calls: readonly Call[], identity: CallIdentity): Call | undefined {
  const matchers = createMatchers(identity);
  const countMatches = (call: Call): number => matchers.filter((isMatch) => isMatch(call)).length;
  return calls
    .filter((call) => countMatches(call) >= Math.min(SUFFICIENT_MATCH_COUNT, matchers.length))
    .sort((left, right) => countMatches(right) - countMatches(left))[0];
}
