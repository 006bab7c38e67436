import { assertLimits } from '../../project/assert-limits';
import { insertContent } from '../../project/cartoon-operations';
import { LimitExceededError, type LimitName } from '../../project/limits';
import type { CartoonContent, Project } from '../../project/schema/project';

/** Returns the limit that adding `content` would exceed, or null. */
export function findExceededLimit(
  project: Project,
  content: CartoonContent,
): LimitName | null {
  try {
    assertLimits(insertContent(project, 0, content));
    return null;
  } catch (error) {
    if (!(error instanceof LimitExceededError)) {
      throw error;
    }
    return error.limitName;
  }
}
