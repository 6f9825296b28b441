/**
 * Puts back into a way's `refs` the stretches that an extract cut off at its border, from another
 * extract's copy of the way. `isOutside(ref)` says that the clipping extract lacks a node. A
 * stretch whose nodes it does have was split off by a mapper into another way, and stays off.
 */
export function restoreClippedRefs(refs, otherRefs, isOutside) {
  const whole = [];
  let from = 0;
  let isAligned = true;
  const restore = (to) => {
    const stretch = otherRefs.slice(from, to);
    // A ring's closing node is in the extract, and may be all that ties the stretch back on.
    const inner = to === otherRefs.length && stretch.at(-1) === refs[0] ? -1 : stretch.length;
    if (isAligned && isOutside(stretch[0]) && stretch.slice(0, inner).every(isOutside)) {
      whole.push(...stretch);
    }
  };
  for (const ref of refs) {
    const at = otherRefs.indexOf(ref, from);
    if (at >= 0) {
      restore(at);
      from = at + 1;
    }
    isAligned = at >= 0;
    whole.push(ref);
  }
  if (refs.length > 0) restore(otherRefs.length);
  return whole;
}
