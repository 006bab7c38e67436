import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditor, useEditorState } from '../../../app/useEditor';
import { Card } from '../../../components/layout/Card';
import { NodeThumbnail } from '../../../components/images/NodeThumbnail';
import { Radio } from '../../../components/controls/Radio';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/modal/Sheet';
import { ToolButton } from '../../../components/controls/ToolButton';
import { listCharacters } from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';
import { hasRoles } from '../../../rig/aim-bones';

interface CharacterButtonProps {
  character: Character;
  isDisabled: boolean;
}

export function CharacterButton({
  character,
  isDisabled,
}: CharacterButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const editor = useEditor();
  const scene = useEditorState(state => state.scene);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View>
      <ToolButton
        variant="round"
        label={character.name}
        aria-label={t('capture.character.choose', { name: character.name })}
        className="w-20"
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
      >
        <NodeThumbnail node={character} />
      </ToolButton>
      <Sheet
        isVisible={isSheetVisible}
        title={t('capture.character.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Card
          role="radiogroup"
          aria-label={t('capture.character.title')}
          hasSeparators
        >
          {listCharacters(scene).map(option => (
            <Row
              key={option.id}
              role="radio"
              aria-checked={option.id === character.id}
              title={option.name}
              subtitle={
                hasRoles(option.bones)
                  ? undefined
                  : t('capture.character.noRoles')
              }
              leading={
                <View className="h-10 w-10 overflow-hidden rounded-full">
                  <NodeThumbnail node={option} />
                </View>
              }
              trailing={<Radio isSelected={option.id === character.id} />}
              isDisabled={!hasRoles(option.bones)}
              onPress={() => {
                editor.selectNode(option.id);
                setIsSheetVisible(false);
              }}
            />
          ))}
        </Card>
      </Sheet>
    </View>
  );
}
