// Random choices that never repeat.

export function createRandomPicker(getRandom: () => number) {
  const recentPicks = new WeakMap<object, unknown[]>();
  return {
    /** Skips the half of `variants` that it returned most recently. */
    pickVariant<Variant>(
      variants: readonly Variant[] | Readonly<Record<string, Variant>>
    ): Variant {
      const all = Object.values<Variant>(variants);
      const recent = recentPicks.get(variants) ?? [];
      const candidates = all.filter(variant => !recent.includes(variant));
      const picked = candidates[Math.floor(getRandom() * candidates.length)];
      if (picked === undefined) throw new Error('variants is empty');
      const recentCount = Math.floor(all.length / 2);
      recentPicks.set(variants, [picked, ...recent].slice(0, recentCount));
      return picked;
    },
    pickNumber: ({ min, max }: { min: number; max: number }) =>
      min + (max - min) * getRandom(),
  };
}

export type RandomPicker = ReturnType<typeof createRandomPicker>;
