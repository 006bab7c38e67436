import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Felt } from '../../../components/images/Felt';
import { MediaImage } from '../../../components/images/MediaImage';
import type { Bitmap } from '../../../project/schema/layer';

/** A mid tone, on which both leftover paper and dark lines show. */
const FELT_COLOR = '#8EC9E8';

interface CutoutPreviewProps {
  bitmap: Bitmap;
}

export function CutoutPreview({
  bitmap,
}: CutoutPreviewProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="grow gap-3">
      <Felt
        accessible
        role="img"
        aria-label={t('photo.preview')}
        color={FELT_COLOR}
        className="min-h-40 grow rounded-canvas p-4"
      >
        <MediaImage
          media={bitmap.file}
          resizeMode="contain"
          className="flex-1"
        />
      </Felt>
      <AppText variant="footnote" className="text-center">
        {t('photo.preview.detail')}
      </AppText>
    </View>
  );
}
