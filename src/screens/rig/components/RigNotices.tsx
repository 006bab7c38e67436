import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { InlineMessage } from '../../../components/status/InlineMessage';
import {
  bindUnboundLayers,
  listUnboundLayers,
} from '../../../rig/layer-binding';
import type { AutoRig } from '../hooks/useAutoRig';
import { useRig } from '../rig-context';

const NOTICE_CLASS_NAME = 'flex-row items-center py-0.5 pl-4';

interface RigNoticesProps {
  autoRig: AutoRig;
}

export function RigNotices({ autoRig }: RigNoticesProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, editCharacter } = useRig();
  const unboundCount = listUnboundLayers(character).length;
  return (
    <>
      {unboundCount > 0 && (
        <Card className={NOTICE_CLASS_NAME}>
          <InlineMessage
            tone="warning"
            icon={TriangleAlert}
            message={t('rig.unbound', { count: unboundCount })}
            className="flex-1"
          />
          <Button
            variant="link"
            size="compact"
            label={t('rig.unbound.action')}
            onPress={() => editCharacter(bindUnboundLayers)}
          />
        </Card>
      )}
      {autoRig.offersFill && (
        <Card isTinted className={NOTICE_CLASS_NAME}>
          <InlineMessage
            tone="primary"
            icon={PaintBucket}
            message={t('rig.fill.offer')}
            className="flex-1"
          />
          <Button
            variant="link"
            size="compact"
            label={t('rig.fill.action')}
            isDisabled={autoRig.isBusy}
            onPress={autoRig.fillOutline}
          />
        </Card>
      )}
    </>
  );
}
