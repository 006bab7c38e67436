import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { LocalizedText } from '../../../catalog/artwork-types';
import { Button } from '../../../components/controls/Button';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { estimateRequiredBytes } from '../../../export/estimate-size';
import type { ExportPlan } from '../../../export/export-plan';
import { useLanguage } from '../../../i18n/useLanguage';

interface ExportButtonProps {
  plan: ExportPlan;
  freeBytes: number | undefined;
  lockedItemNames: readonly LocalizedText[];
  isStarting: boolean;
  onPress: () => void;
}

/** The main button, under whatever stands in the way of the export. */
export function ExportButton({
  plan,
  freeBytes = Infinity,
  lockedItemNames,
  isStarting,
  onPress,
}: ExportButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasEnoughStorage = estimateRequiredBytes(plan) <= freeBytes;
  const names = lockedItemNames.map(name => name[language]).join(', ');
  return (
    <>
      {names !== '' && (
        <InlineMessage
          message={t('export.proItems', { names })}
          tone="warning"
          icon={Lock}
          className="justify-center"
        />
      )}
      {!hasEnoughStorage && (
        <InlineMessage
          message={t('export.notEnoughStorage')}
          className="justify-center"
        />
      )}
      <Button
        label={t('export.start', { format: plan.format.toUpperCase() })}
        icon={Share}
        isDisabled={!hasEnoughStorage}
        isLoading={isStarting}
        onPress={onPress}
      />
    </>
  );
}
