import {
  buildBubble,
  buildCharacter,
  buildScene,
  buildVoiceClip,
} from '../../test/builders/scenes';
import { createCharacterLayer, createSceneLayer } from './create-node';
import { countLayers, removeNode, reorderNode } from './node-operations';

const character = buildCharacter([], {
  layers: [createCharacterLayer('Body'), createCharacterLayer('Head')],
});
const layer = createSceneLayer('Sky', '16:9');
const scene = buildScene({
  nodes: [character, layer],
  audioClips: [buildVoiceClip({ speakerCharacterId: character.id })],
  bubbles: [buildBubble({ attachedCharacterId: character.id })],
});

test('each layer of a drawn character counts toward the limit', () => {
  expect(countLayers(scene)).toBe(3);
});

test("a removed character's voice passes to the narrator", () => {
  expect(removeNode(scene, character.id).audioClips).toMatchObject([
    { speakerCharacterId: null },
  ]);
});

test("a removed character's bubble is detached", () => {
  expect(removeNode(scene, character.id).bubbles).toMatchObject([
    { attachedCharacterId: null },
  ]);
});

test('a positive offset moves a node toward the front', () => {
  expect(reorderNode(scene, character.id, 1).nodes).toEqual([layer, character]);
});
