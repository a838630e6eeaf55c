// Random choices that never repeat.

export function createRandomPicker(getRandom: () => number) {
  const previousPicks = new WeakMap<object, unknown>();
  return {
    /** Never returns the value that it last returned for the same `variants`. */
    pickVariant<Variant>(
      variants: readonly Variant[] | Readonly<Record<string, Variant>>
    ): Variant {
      const all = Object.values<Variant>(variants);
      const candidates =
        all.length > 1
          ? all.filter(variant => variant !== previousPicks.get(variants))
          : all;
      const picked = candidates[Math.floor(getRandom() * candidates.length)];
      if (picked === undefined) throw new Error('variants is empty');
      previousPicks.set(variants, picked);
      return picked;
    },
    pickNumber: ({ min, max }: { min: number; max: number }) =>
      min + (max - min) * getRandom(),
  };
}

export type RandomPicker = ReturnType<typeof createRandomPicker>;
