import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/images/Icon';
import { useColors } from '../../../theme/useColors';
import type { DownloadState } from './useFilmDownloads';

const RING = { cx: 18, cy: 18, r: 14, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface DownloadIndicatorProps {
  download: DownloadState;
}

/** Marks a film that is only on the server, with a ring while it downloads. */
export function DownloadIndicator({
  download,
}: DownloadIndicatorProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-overlay">
      {typeof download === 'number' ? (
        <>
          <View
            role="progressbar"
            aria-label={t('films.downloading')}
            aria-valuenow={Math.round(download * 100)}
            style={StyleSheet.absoluteFill}
          >
            <Svg viewBox="0 0 36 36">
              <Circle {...RING} stroke={colors.onFill} opacity={0.3} />
              <Circle
                {...RING}
                stroke={colors.onFill}
                strokeDasharray={[download * CIRCUMFERENCE, CIRCUMFERENCE]}
                transform="rotate(-90 18 18)"
              />
            </Svg>
          </View>
          <Icon icon={Square} size={11} tone="onFill" isFilled />
        </>
      ) : (
        <Icon
          icon={download === 'failed' ? RotateCw : CloudDownload}
          size={19}
          tone="onFill"
        />
      )}
    </View>
  );
}
