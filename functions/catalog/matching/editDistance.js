/** Returns whether one insertion, deletion, substitution or adjacent swap turns first into second. */
export function isOneEditApart(first, second) {
  if (first === second || Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  if (first.length > second.length) return first.slice(index + 1) === second.slice(index);
  if (first.length < second.length) return first.slice(index) === second.slice(index + 1);

  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  const suffixIndex = index + (isSwap ? 2 : 1);
  return first.slice(suffixIndex) === second.slice(suffixIndex);
}
