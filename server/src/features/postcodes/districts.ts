import { postTowns } from './postTowns';

interface AreaTowns {
  mainTown: string;
  exceptions: { town: string; ranges: number[][] }[];
}

export function parseAreaTowns(entry: string): AreaTowns {
  const [mainTown, ...rest] = entry.split(';');
  const exceptions = rest.map((exception) => {
    const [numbers, ...words] = exception.split(' ');
    return { town: words.join(' '), ranges: numbers.split(',').map((range) => range.split('-').map(Number)) };
  });
  return { mainTown, exceptions };
}

/** `postcode` is upper case, whole or outward only. Returns null for an unknown area. */
export function findPostTown(postcode: string): { area: string; town: string } | null {
  const [, area = '', digits] = /^([A-Z]+)(\d+)/.exec(postcode) ?? [];
  const entry = postTowns[area];
  if (!entry) return null;
  const district = Number(digits);
  const { mainTown, exceptions } = parseAreaTowns(entry);
  const exception = exceptions.find(({ ranges }) =>
    ranges.some(([first, last = first]) => district >= first && district <= last),
  );
  return { area, town: exception?.town ?? mainTown };
}
