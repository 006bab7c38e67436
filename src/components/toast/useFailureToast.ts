import { useTranslation } from 'react-i18next';
import { describeFailure } from './describe-failure';
import { useToast } from './useToast';

/** Returns a function that shows `describeFailure` of an error in a toast. */
export function useFailureToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return error =>
    showToast({ message: describeFailure(error, t), kind: 'error' });
}
