import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices.js';

/** A mutation that takes `{printout, paper, …}`, where `printout` names a method of `printService`. */
export function usePrint() {
  const { api } = useServices();
  return useMutation({
    meta: { refresh: false },
    async mutationFn({ printout, ...details }) {
      // Fetched on first use: most visits print nothing.
      const { printService } = await import('../services/printService.js');
      await printService(api)[printout](details);
    },
  });
}
