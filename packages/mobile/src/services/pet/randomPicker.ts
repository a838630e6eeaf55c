// Random choices that never repeat.

export function createRandomPicker(getRandom: () => number) {
  const recentPicks = new WeakMap<object, unknown[]>();
  return {
    /** Skips the half of `variants` that it returned most recently. */
    pickVariant<Variant>(
      variants: readonly Variant[] | Readonly<Record<string, Variant>>
    ): Variant {
      const allVariants = Object.values<Variant>(variants);
      const recentVariants = recentPicks.get(variants) ?? [];
      const candidates = allVariants.filter(
        variant => !recentVariants.includes(variant)
      );
      const pickedVariant =
        candidates[Math.floor(getRandom() * candidates.length)];
      if (pickedVariant === undefined) throw new Error('variants is empty');
      const recentCount = Math.floor(allVariants.length / 2);
      recentPicks.set(
        variants,
        [pickedVariant, ...recentVariants].slice(0, recentCount)
      );
      return pickedVariant;
    },
    pickNumber: ({ min, max }: { min: number; max: number }) =>
      min + (max - min) * getRandom(),
  };
}

export type RandomPicker = ReturnType<typeof createRandomPicker>;
