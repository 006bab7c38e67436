import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { AppText } from '../../../components/text/AppText';
import { Grid } from '../../../components/layout/Grid';
import { Icon } from '../../../components/images/Icon';
import { useDeferredAction } from '../../../components/modal/useDeferredAction';
import { Sheet } from '../../../components/modal/Sheet';
import { Tile } from '../../../components/controls/Tile';
import { MAX_LAYER_COUNT } from '../../../project/limits';
import { countLayers } from '../../../project/node-operations';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/useColors';
import { useEditorContext } from '../editor-context';
import type { EditorSheetProps } from './sheet-props';

interface AddOption {
  label: string;
  icon: LucideIcon;
  colorName: ColorName;
  needsLayer?: boolean;
  onPress: () => void;
}

function useAddOptions(): AddOption[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { setState } = useEditorContext().view.store;
  return [
    {
      label: t('add.puppet'),
      icon: Rabbit,
      colorName: 'trackCharacter',
      needsLayer: true,
      onPress: () => navigate('PuppetLibrary'),
    },
    {
      label: t('add.character'),
      icon: Brush,
      colorName: 'trackCharacter',
      needsLayer: true,
      onPress: () => navigate('Draw', { kind: 'character' }),
    },
    {
      label: t('add.photo'),
      icon: Camera,
      colorName: 'trackCharacter',
      needsLayer: true,
      onPress: () => navigate('PhotoImport'),
    },
    {
      label: t('add.backdrop'),
      icon: ImageIcon,
      colorName: 'trackLayer',
      onPress: () => setState({ sheet: 'background' }),
    },
    {
      label: t('add.prop'),
      icon: Gift,
      colorName: 'trackLayer',
      needsLayer: true,
      onPress: () => setState({ sheet: 'props' }),
    },
    {
      label: t('add.scenery'),
      icon: Palette,
      colorName: 'trackLayer',
      needsLayer: true,
      onPress: () => navigate('Draw', { kind: 'sceneLayer' }),
    },
    {
      label: t('add.motion'),
      icon: Footprints,
      colorName: 'trackBubble',
      onPress: () => setState({ panel: 'motions', selection: null }),
    },
    {
      label: t('add.sound'),
      icon: Volume,
      colorName: 'trackVoice',
      onPress: () => setState({ sheet: 'sounds' }),
    },
    {
      label: t('add.music'),
      icon: Music,
      colorName: 'trackMusic',
      onPress: () => navigate('Music'),
    },
  ];
}

export function AddSheet({
  isVisible,
  onClose,
}: EditorSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const options = useAddOptions();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const isAtLayerLimit = useEditorState(
    ({ scene }) => countLayers(scene) >= MAX_LAYER_COUNT,
  );

  function selectOption(option: AddOption): void {
    onClose();
    deferAction(option.onPress);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('add.title')}
      subtitle={isAtLayerLimit ? t('limit.layerCount') : undefined}
      subtitleTone="warning"
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <Grid columnCount={3} gap={8}>
        {options.map(option => (
          <Tile
            key={option.label}
            label={option.label}
            isDisabled={option.needsLayer && isAtLayerLimit}
            className="grow items-center gap-1.5 px-1 py-2.5"
            onPress={() => selectOption(option)}
          >
            <View
              className="h-11 w-11 items-center justify-center rounded-full"
              style={{ backgroundColor: colors[option.colorName] }}
            >
              <Icon icon={option.icon} color={colors.onTrack} />
            </View>
            <AppText
              variant="footnote"
              tone="primary"
              weight="semibold"
              className="text-center"
            >
              {option.label}
            </AppText>
          </Tile>
        ))}
      </Grid>
    </Sheet>
  );
}
