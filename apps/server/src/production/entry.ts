import { Refusal } from '../platform/refusal';

/** Something the operator can put right. Its message is printed alone, with no stack. */
export class OperatorProblem extends Error {}

/** Blames `setting` for the failure of what was attempted with it. */
export async function blaming<Result>(setting: string, attempt: Promise<Result>): Promise<Result> {
  try {
    return await attempt;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorProblem(`Could not use ${setting}: ${message || code}`);
  }
}

export async function runEntry(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    const isExpected = error instanceof OperatorProblem || error instanceof Refusal;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  }
}
