import { nameProblem } from '@/domain/medicines/medicines';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { NAME_PROBLEM_WORDS } from '@/wording/problems';

/** Says why a medicine cannot have a name. */
export function useNameCheck(ownId?: string): (name: string) => string | undefined {
  const medications = useMedicineNames();
  return (name) => {
    const problem = nameProblem(medications, name, ownId);
    return problem && NAME_PROBLEM_WORDS[problem];
  };
}
