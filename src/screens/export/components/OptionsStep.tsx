import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { getExportPermission } from '../../../billing/export-permission';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { getContentName } from '../../../components/film/content-name';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Row } from '../../../components/layout/Row';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SplitScreen } from '../../../components/layout/SplitScreen';
import { Switch } from '../../../components/controls/Switch';
import { useIsPro } from '../../../components/hooks/useIsPro';
import type { ExportOptions, ExportPlan } from '../../../export/export-plan';
import { formatDuration } from '../../../i18n/format-time';
import { useLayout } from '../../../theme/useLayout';
import { useFreeBytes } from '../hooks/useFreeBytes';
import { ExportButton } from './ExportButton';
import { ExportPreview } from './ExportPreview';
import { FormatPicker } from './FormatPicker';
import { ResolutionPicker } from './ResolutionPicker';

interface OptionsStepProps {
  options: ExportOptions;
  plan: ExportPlan;
  isStarting: boolean;
  onChange: (change: Partial<ExportOptions>) => void;
  onExport: () => void;
}

export function OptionsStep({
  options,
  plan,
  isStarting,
  onChange,
  onExport,
}: OptionsStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, isLandscape } = useLayout();
  const scene = useEditorState(state => state.scene);
  const isPro = useIsPro();
  const freeBytes = useFreeBytes();
  const { project, resolution, frameCount, fps } = plan;
  const { hasWatermark, lockedItemNames } = getExportPermission(
    project,
    resolution,
    isPro,
  );
  const isWholeCartoon = options.sceneId === null;

  return (
    <SplitScreen
      header={
        <NavigationBar
          title={t('export.title')}
          subtitle={t('export.summary', {
            name: isWholeCartoon
              ? project.title
              : getContentName(project, scene, t),
            duration: formatDuration(frameCount / fps),
            fps,
          })}
          onClose={navigation.goBack}
        />
      }
      artwork={
        <View className="gap-3">
          <ExportPreview
            plan={plan}
            maxHeight={height * (isLandscape ? 0.55 : 0.26)}
            hasWatermark={hasWatermark}
          />
          <SegmentedControl
            label={t('export.scope')}
            options={[
              { value: 'scene', label: t('export.scope.scene') },
              { value: 'cartoon', label: t('export.scope.cartoon') },
            ]}
            value={isWholeCartoon ? 'cartoon' : 'scene'}
            onChange={scope =>
              onChange({ sceneId: scope === 'scene' ? scene.id : null })
            }
          />
        </View>
      }
      footer={
        <ExportButton
          plan={plan}
          freeBytes={freeBytes}
          lockedItemNames={lockedItemNames}
          isStarting={isStarting}
          onPress={onExport}
        />
      }
    >
      <FormatPicker
        plan={plan}
        isWholeCartoon={isWholeCartoon}
        onChange={format => onChange({ format })}
      />
      {plan.format === 'png' && (
        <Card className="mt-2">
          <Row
            title={t('export.keepBackground')}
            subtitle={t('export.keepBackgroundDetail')}
            trailing={
              <Switch
                label={t('export.keepBackground')}
                value={options.hasBackground}
                onChange={hasBackground => onChange({ hasBackground })}
              />
            }
          />
        </Card>
      )}
      <ResolutionPicker
        plan={plan}
        isPro={isPro}
        freeBytes={freeBytes}
        onChange={selected => onChange({ resolution: selected })}
      />
      {hasWatermark && (
        <View className="-mr-3 flex-row items-center pl-1 pt-1">
          <AppText variant="footnote" className="flex-1">
            {t('export.watermark')}
          </AppText>
          <Button
            label={t('export.removeWatermark')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Paywall')}
          />
        </View>
      )}
    </SplitScreen>
  );
}
