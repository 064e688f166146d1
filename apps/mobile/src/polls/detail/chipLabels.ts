import { foldText, truncate } from '@hereabouts/contracts';

const CHIP_LENGTH = 22;

/** The options cut short, apart from those that would then read alike. */
export function chipLabels(options: string[]): string[] {
  const shorten = (option: string): string => truncate(option, CHIP_LENGTH);
  const readings = options.map(option => foldText(shorten(option)));
  return options.map((option, index) =>
    readings.filter(reading => reading === readings[index]).length > 1 ? option : shorten(option)
  );
}
