import { z } from 'zod';

export const faultSchema = z.object({
  /** `timeout` ignores the request. `lostResponse` processes it and drops the connection. */
  kind: z.enum(['conflict', 'internalError', 'timeout', 'lostResponse']),
  /** A prefix of "<method> <path>", such as "PUT /projects". Absent, it matches every request. */
  route: z.string().optional(),
  /** The number of requests still to fail. Absent, there is no limit. */
  count: z.int().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

/** Returns the kind of the first fault that applies to `route`, and counts it as used. */
export function consumeFault(
  faults: readonly Fault[],
  route: string,
): Fault['kind'] | undefined {
  const fault = faults.find(
    candidate =>
      candidate.count !== 0 && route.startsWith(candidate.route ?? ''),
  );
  if (fault?.count !== undefined) {
    fault.count -= 1;
  }
  return fault?.kind;
}
