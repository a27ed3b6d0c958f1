/** Uniformly distributed loads in kN/m², for load classes 1 to 6 of BS EN 12811-1. */
const loadClasses = [
  { duty: 'inspection and very light duty', load: '0.75' },
  { duty: 'light duty', load: '1.5' },
  { duty: 'general purpose', load: '2.0' },
  { duty: 'heavy duty', load: '3.0' },
  { duty: 'special duty', load: '4.5' },
  { duty: 'special duty', load: '6.0' },
];

export const LOAD_CLASS_NUMBERS = loadClasses.map((_, index) => index + 1);

/** Returns, for example, `Class 3, general purpose`. */
export function formatLoadClass(loadClass: number): string {
  return `Class ${loadClass}, ${loadClasses[loadClass - 1].duty}`;
}

/** Returns, for example, `2.0 kN/m²`. */
export function formatMaximumLoad(loadClass: number): string {
  return `${loadClasses[loadClass - 1].load} kN/m²`;
}
